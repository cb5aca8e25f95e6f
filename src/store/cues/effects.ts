import { upcomingSet } from '@/training/liveWorkout';
import { spokenSet } from '@/training/music/mix';
import type { Effects, RootState } from '../types';
import { COUNT_IN_MS, RestCue } from './restCue';

const STEP_MS = 100;

/** Closer to a rest's end than this, the notification cannot be called off in time. */
const TOO_LATE_MS = 300;

/** Decides on each pulse whether a cue or the notification announces the rest's end. Never both. */
export const cueEffects: Effects = (context) => {
  const { speaker } = context.services;
  let cue: RestCue | null = null;
  /** The end of the rest that was last seen running while a cue could follow it. */
  let watchedEnd: number | null = null;
  let isAdvancing = false;

  function mayCue({ app, alerts, music, data }: RootState, leftMs: number): boolean {
    if (app.isVisible) return true;
    if (alerts.access !== 'granted') return music.isPlaying || speaker.keepsTimeWhenHidden;
    // The notification vibrates more surely than a locked app can.
    const isAudible = data.soundSettings.sound || data.soundSettings.voice;
    return music.isPlaying && isAudible && leftMs > TOO_LATE_MS;
  }

  function advance(now: number): void {
    const state = context.getState();
    const { liveWorkout: workout, soundSettings } = state.data;
    const rest = state.app.isTabReplaced ? null : workout?.rest;
    const next = workout && upcomingSet(workout);
    const leftMs = rest ? rest.endsAt - now : 0;
    const isOurs = !!rest && (rest.announced || mayCue(state, leftMs));
    if (cue && (cue.endsAt !== rest?.endsAt || !isOurs)) {
      cue.end();
      cue = null;
    }
    // A rest that ran out unwatched, while the app was away or closed, was the notification's to announce.
    if (!rest || !next || !isOurs) return void (watchedEnd = null);
    if (leftMs > 0 || watchedEnd !== null) watchedEnd = rest.endsAt;
    if (!cue && (rest.announced || watchedEnd === null)) return;

    if (leftMs > COUNT_IN_MS) {
      cue?.end();
      cue = null;
      if (soundSettings.sound) speaker.prepare('countIn');
      return speaker.wakeIn(leftMs - COUNT_IN_MS);
    }
    cue ??= new RestCue(context, rest.endsAt, spokenSet(next), soundSettings);
    if (cue.isOver) return;
    cue.advance(now);
    speaker.wakeIn(leftMs > 0 ? Math.min(leftMs, STEP_MS) : STEP_MS);
  }

  speaker.onPulse(() => {
    // A cue's own actions cause pulses.
    if (isAdvancing) return;
    isAdvancing = true;
    try {
      advance(Date.now());
    } finally {
      isAdvancing = false;
    }
  });
};
