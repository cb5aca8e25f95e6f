import type { AlertAccess } from './types';

export async function alertAccess(): Promise<AlertAccess> {
  if (typeof Notification === 'undefined') return 'unsupported';
  return Notification.permission === 'default' ? 'unasked' : Notification.permission;
}

export async function requestAlertAccess(): Promise<void> {
  await Notification.requestPermission();
}

/** A browser notifies only from a hidden tab, so an open one has nothing to filter. */
export function showWhileOpen(): void {}
