import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { mergeDelivery } from '@/training/watch/merge';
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
  // Wrapped, so that the protocol's schemas load with the first delivery and not at launch.
  watchDelivered: (data, delivery: Parameters<typeof mergeDelivery>[1]) => mergeDelivery(data, delivery),
});

export const watchSyncAsked = createAction('watch/syncAsked');
export const { pairingRead, watchProblemSet } = watchSlice.actions;
export const { watchDelivered } = watchRules.actions;
