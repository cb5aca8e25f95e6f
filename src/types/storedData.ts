import type { CloudLink } from './cloudLink';
import type { Logbook } from './logbook';
import type { Mix, PlayerMemory, SoundSettings, Track } from './music';
import type { Reminder } from './reminder';
import type { Security } from './security';
import type { WatchLink } from './watch';

/** Everything that outlasts a relaunch, apart from secrets and audio files. */
export interface StoredData extends Logbook {
  reminders: Reminder[];
  tracks: Track[];
  mixes: Mix[];
  player: PlayerMemory;
  soundSettings: SoundSettings;
  security: Security;
  cloudLink: CloudLink;
  watchLink: WatchLink;
  /** How many set-aside values the trainee has been told about. */
  setAsideSeen: number;
}
