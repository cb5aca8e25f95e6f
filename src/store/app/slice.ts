import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RestoreMark } from '@/db/generations';
import { recoverProfile } from '@/training/profileRecovery';
import { defineRules } from '../defineRules';
import { appHidden, appShown, dataOpened, dataReplaced, historyLoaded, tabReplaced } from '../events';

interface AppStatus {
  loaded: 'nothing' | 'recent' | 'all';
  loadError: string | null;
  saveError: string | null;
  setAsideCount: number;
  /** The restore that Undo would take back. */
  lastRestore: RestoreMark | null;
  /** How many restores and resets there have been since launch. */
  replacements: number;
  isVisible: boolean;
  isTabReplaced: boolean;
}

const initialState: AppStatus = {
  loaded: 'nothing',
  loadError: null,
  saveError: null,
  setAsideCount: 0,
  lastRestore: null,
  replacements: 0,
  isVisible: true,
  isTabReplaced: false,
};

export const appSlice = createSlice({
  name: 'app',
  initialState,
  reducers: {
    loadFailed: (app, { payload }: PayloadAction<string>) => ({ ...app, loadError: payload }),
    saveEnded: (app, { payload }: PayloadAction<string | null>) => void (app.saveError = payload),
    storageSurveyed: (app, { payload }: PayloadAction<Pick<AppStatus, 'setAsideCount' | 'lastRestore'>>) => ({
      ...app,
      ...payload,
    }),
  },
  extraReducers: (builder) =>
    builder
      .addCase(dataOpened, (app) => ({ ...app, loaded: 'recent', loadError: null }))
      .addCase(historyLoaded, (app) => ({ ...app, loaded: 'all', loadError: null }))
      .addCase(dataReplaced, (app) => ({
        ...app,
        loaded: 'all',
        saveError: null,
        replacements: app.replacements + 1,
      }))
      .addCase(appShown, (app) => ({ ...app, isVisible: true }))
      .addCase(appHidden, (app) => ({ ...app, isVisible: false }))
      .addCase(tabReplaced, (app) => ({ ...app, isTabReplaced: true })),
});

export const appRules = defineRules('app', {
  setAsideNoticed: (_data, count: number) => ({ setAsideSeen: count }),
  profileRecovered: recoverProfile,
});

export const { loadFailed, saveEnded, storageSurveyed } = appSlice.actions;
export const { setAsideNoticed, profileRecovered } = appRules.actions;
