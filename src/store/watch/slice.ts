import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { StoredData } from '@/types/storedData';
import type { Pairing } from '@/types/watch';
import { defineRules } from '../defineRules';

interface WatchStatus {
  /** Null until the device has answered. */
  pairing: Pairing | null;
  problem: string | null;
}

const initialState: WatchStatus = { pairing: null, problem: null };

export const watchSlice = createSlice({
  name: 'watch',
  initialState,
  reducers: {
    pairingRead: (watch, { payload }: PayloadAction<Pairing>) => void (watch.pairing = payload),
    watchProblemSet: (watch, { payload }: PayloadAction<string | null>) => void (watch.problem = payload),
  },
});

export const watchRules = defineRules('watch', {
  // It takes the result of `mergeDelivery`, so that the reducer needs none of the protocol's code.
  watchDelivered: (_data, merged: StoredData) => merged,
});

export const watchSyncAsked = createAction('watch/syncAsked');
export const { pairingRead, watchProblemSet } = watchSlice.actions;
export const { watchDelivered } = watchRules.actions;
