import { Database } from '@/db/database';
import { deviceKeyValue } from '@/db/keyValue';
import * as alerts from './alerts';
import { LazyEngine } from './audio/lazyEngine';
import * as trackFiles from './audio/tracks';
import * as dropbox from './dropbox';
import * as files from './files';
import * as haptics from './haptics';
import * as lifecycle from './lifecycle';
import * as lock from './lock';
import * as reminders from './reminders';
import * as share from './share';
import * as watch from './watch';
import * as wifi from './wifi';

export interface Services {
  database: Database;
  alerts: typeof alerts;
  audioEngine: LazyEngine;
  dropbox: typeof dropbox;
  files: typeof files;
  haptics: typeof haptics;
  lifecycle: typeof lifecycle;
  lock: typeof lock;
  reminders: typeof reminders;
  share: typeof share;
  trackFiles: typeof trackFiles;
  watch: typeof watch;
  wifi: typeof wifi;
}

/** Thunks and listeners reach the device only through this object, so a test swaps any part in one place. */
export function deviceServices(): Services {
  const database = new Database(deviceKeyValue);
  return {
    database,
    alerts,
    audioEngine: new LazyEngine(),
    dropbox,
    files,
    haptics,
    lifecycle,
    lock,
    reminders,
    share,
    trackFiles,
    watch,
    wifi,
  };
}
