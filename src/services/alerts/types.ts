/** `unasked` can still prompt. `inexact` is Android's: alerts are allowed, but may come up to an hour late. */
export type AlertAccess = 'granted' | 'unasked' | 'denied' | 'inexact' | 'unsupported';

export interface AlertSwitches {
  sound: boolean;
  vibration: boolean;
}

export interface RestAlerts extends AlertSwitches {
  workoutId: string;
  endsAt: number;
  /** "Set 3 of 5: 5 reps". */
  nextSet: string;
  /** Whether the end still needs a notification, rather than a cue. */
  ringAtEnd: boolean;
  buttons: 'none' | 'more' | 'moreAndLog';
}

/** The notifications of a hands-free workout. `slot` numbers them from 0, and stays with one that moves. */
export interface SetAlerts extends AlertSwitches {
  alerts: { slot: number; at: number; title: string; body: string }[];
}

/** A press on a rest notification. It names its rest, so that it applies once. */
export interface RestButtonPress {
  button: 'more' | 'log';
  workoutId: string;
  endsAt: number;
}

/** What to tell the trainee about each kind of missing access that the platform has, and the button that mends it. */
export type AccessAdvice = Partial<Record<AlertAccess, { message: string; button?: string }>>;

/** What hands-free tells of a locked phone: with this app's music, with only notifications, or with neither. */
export type LockedHearing = Record<'everything' | 'alerts' | 'nothing', string>;
