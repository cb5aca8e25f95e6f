import { createAction } from '@reduxjs/toolkit';
import type { OlderData } from '@/db/database';
import type { StoredData } from '@/types/storedData';

// What happens to the whole app, for any feature to listen to.

/** The first screen's data is in. Older sessions and inactive plans follow with `historyLoaded`. */
export const dataOpened = createAction<StoredData>('app/dataOpened');
export const historyLoaded = createAction<OlderData>('app/historyLoaded');

/** All data has been swapped, in storage too. */
export const dataReplaced = createAction<{ data: StoredData; reason: 'restore' | 'reset' }>(
  'app/dataReplaced',
);

export const appShown = createAction('app/shown');
export const appHidden = createAction('app/hidden');

/** Another browser tab owns the data now. This one must fall silent. */
export const tabReplaced = createAction('app/tabReplaced');
