/** `unasked` can still prompt. `inexact` is Android's: alerts are allowed, but may come up to an hour late. */
export type AlertAccess = 'granted' | 'unasked' | 'denied' | 'inexact' | 'unsupported';

export interface RestAlerts {
  workoutId: string;
  endsAt: number;
  /** "Set 3 of 5: 5 reps". */
  nextSet: string;
  /** Whether the end still needs a notification, rather than a cue. */
  ringAtEnd: boolean;
  sound: boolean;
  vibration: boolean;
  buttons: 'none' | 'more' | 'moreAndLog';
}

/** A press on a rest notification. It names its rest, so that it applies once. */
export interface RestButtonPress {
  button: 'more' | 'log';
  workoutId: string;
  endsAt: number;
}

/** What to tell the trainee about each kind of missing access that the platform has, and the button that mends it. */
export type AccessAdvice = Partial<Record<AlertAccess, { message: string; button?: string }>>;
