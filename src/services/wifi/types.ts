import type { BackupFile } from '@/types/backup';

export interface BackupHandlers {
  download(): Promise<BackupFile>;
  /** Resolves to whether the trainee confirmed it. It must settle once the server stops. */
  upload(bytes: Uint8Array): Promise<boolean>;
}

export type WifiStatus =
  | { phase: 'starting' | 'noWifi' | 'denied' }
  | { phase: 'serving'; url: string; code: string }
  | { phase: 'stopped'; reason: string };

/** Nothing is reported after the function that it returns has been called. */
export type ServeOnWifi = (handlers: BackupHandlers, report: (status: WifiStatus) => void) => () => void;
