import type { AppThunk, RootState } from '../types';

/** True while the app's screens must stay hidden. */
export const selectIsLocked = (_state: RootState): boolean => false;

/** True unless the app knows that there is no passcode. */
export const selectMayHavePasscode = (_state: RootState): boolean => false;

/** Resolves once the first read of the passcode has ended, either way. */
export const lockSettled = (): AppThunk<Promise<void>> => async () => undefined;
