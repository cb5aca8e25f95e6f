import type { AppThunk } from '../types';

/** A tick for each second of a lowering count, or a flourish for a milestone. */
export const buzz =
  (kind: 'tick' | 'confirm'): AppThunk<Promise<void>> =>
  async (_dispatch, getState, { haptics }) => {
    if (getState().data.soundSettings.vibration) await haptics[kind]();
  };
