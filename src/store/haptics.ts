import type { AppThunk } from './types';

/** Does nothing while the Vibration switch is off. */
export const buzz =
  (kind: 'tick' | 'confirm'): AppThunk<Promise<void>> =>
  async (_dispatch, getState, { haptics }) => {
    if (getState().data.soundSettings.vibration) await haptics[kind]();
  };
