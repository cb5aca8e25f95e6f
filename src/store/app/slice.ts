import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { defineRules } from '../defineRules';
import { appHidden, appShown, dataOpened, dataReplaced, historyLoaded, tabReplaced } from '../events';

interface AppStatus {
  loaded: 'nothing' | 'recent' | 'all';
  loadError: string | null;
  saveError: string | null;
  setAsideCount: number;
  isVisible: boolean;
  isTabReplaced: boolean;
}

const initialState: AppStatus = {
  loaded: 'nothing',
  loadError: null,
  saveError: null,
  setAsideCount: 0,
  isVisible: true,
  isTabReplaced: false,
};

export const appSlice = createSlice({
  name: 'app',
  initialState,
  reducers: {
    loadFailed: (app, { payload }: PayloadAction<string>) => ({ ...app, loadError: payload }),
    saveEnded: (app, { payload }: PayloadAction<string | null>) => void (app.saveError = payload),
    setAsideCounted: (app, { payload }: PayloadAction<number>) => void (app.setAsideCount = payload),
  },
  extraReducers: (builder) =>
    builder
      .addCase(dataOpened, (app) => ({ ...app, loaded: 'recent', loadError: null }))
      .addCase(historyLoaded, (app) => ({ ...app, loaded: 'all', loadError: null }))
      .addCase(dataReplaced, (app) => ({ ...app, loaded: 'all', saveError: null }))
      .addCase(appShown, (app) => ({ ...app, isVisible: true }))
      .addCase(appHidden, (app) => ({ ...app, isVisible: false }))
      .addCase(tabReplaced, (app) => ({ ...app, isTabReplaced: true })),
});

export const appRules = defineRules('app', {
  setAsideNoticed: (_data, count: number) => ({ setAsideSeen: count }),
});

export const { loadFailed, saveEnded, setAsideCounted } = appSlice.actions;
export const { setAsideNoticed } = appRules.actions;
