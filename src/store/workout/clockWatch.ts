import { isAnyOf } from '@reduxjs/toolkit';
import { readClocks } from '@/services/clocks';
import { lastActiveAt } from '@/training/workoutTime';
import { appHidden, appShown, dataOpened, dataReplaced } from '../events';
import type { Effects } from '../types';
import { clockSetBack } from './rules';

const CHECK_MS = 1000;
/** Time servers nudge a clock by less than this. */
const SLACK_MS = 5000;

/**
 * Moves the workout under way along with a clock that is set back, so that its rest runs on. A clock set
 * forward cannot be told from time away, and just ends the rest.
 */
export const clockWatchEffects: Effects = ({ listen, dispatch, getState }) => {
  let last = readClocks();
  let timer: ReturnType<typeof setInterval> | undefined;

  function check(): void {
    const workout = getState().data.liveWorkout;
    const [before, now] = [last, readClocks()];
    last = now;
    if (!workout) return;
    if (now.wall < before.wall - SLACK_MS) {
      const byMs = Math.round(before.wall + (now.steady - before.steady) - now.wall);
      dispatch(clockSetBack({ byMs, now: now.wall }));
    } else if (now.wall < lastActiveAt(workout) - SLACK_MS) {
      // It was set back while the app was closed, so how much of the rest had passed is unknown.
      dispatch(clockSetBack({ byMs: lastActiveAt(workout) - now.wall, now: now.wall }));
    }
  }

  listen({
    predicate: (_action, next, previous) =>
      next.data.liveWorkout !== previous.data.liveWorkout || next.app.isVisible !== previous.app.isVisible,
    effect: (action) => {
      const { data, app } = getState();
      // Any other change stored its times by the clock as it is now.
      if (!isAnyOf(appShown, appHidden)(action)) last = readClocks();
      if (isAnyOf(appShown, appHidden, dataOpened, dataReplaced)(action)) check();
      clearInterval(timer);
      if (data.liveWorkout && app.isVisible) timer = setInterval(check, CHECK_MS);
    },
  });
};
