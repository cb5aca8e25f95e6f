import type { KeyValue } from './keyValue';

// The iOS keychain outlasts an uninstall and this storage does not, so a passcode counts only while
// this marker says that the present install set it. It lies outside the data that a restore replaces.
const MARKER_KEY = 'pullup/passcode-set';

export const hasInstallMarker = async (storage: KeyValue): Promise<boolean> =>
  (await storage.getItem(MARKER_KEY)) !== null;

export const writeInstallMarker = (storage: KeyValue): Promise<void> => storage.setItem(MARKER_KEY, '1');

export const removeInstallMarker = (storage: KeyValue): Promise<void> => storage.removeItem(MARKER_KEY);
