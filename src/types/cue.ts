/** One moment that the trainee hears or feels. Times are milliseconds since 1970. */
export interface Cue {
  /** A cue is played once under its id. A moment that moves gets a new one. */
  id: string;
  at: number;
  /** After this time the cue is stale, and is left out. */
  until: number;
  /** A 3-2-1 count leads to a chime at `at`, and any words follow the chime. */
  countsIn?: boolean;
  words?: string;
  /** Stands in for the words on a device with no voice. */
  tone?: 'tick' | 'chime' | 'setOver';
  vibrates?: boolean;
  /** A notification is set for the same moment, and only one of the two may announce it. */
  hasAlert?: boolean;
  /** It has been heard, perhaps before a relaunch. It may finish, but never starts again. */
  isAnnounced?: boolean;
}
