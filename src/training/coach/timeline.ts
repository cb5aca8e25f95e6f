import type { Evidence } from '@/types/logbook';
import type { MaxTest } from '@/types/profile';
import type { Session } from '@/types/workout';
import { asOf } from '../asOf';
import { endOf, testResultOf } from '../scoring';
import { afterTest } from './afterTest';
import { afterWorkout } from './afterWorkout';
import { startingFrom, type Moment } from './moment';

// Which records the estimate reads, in order. The window is bounded, so its cost does not grow with history.

/** The window holds two to three rounds. It moves a round at a time, so that earlier moments can be reused. */
const WINDOW = { shortest: 36, step: 18 };
const MOST_TESTS = 24;
/** How far off the last test before the window may be by then. */
const OLD_TEST_DOUBT = 0.25;

type Entry = Session | MaxTest;

const timeOf = (entry: Entry): number => ('takenAt' in entry ? Date.parse(entry.takenAt) : endOf(entry));

/** Records never change in place, so one that follows the same moment leads to the same moment. */
const remembered = new WeakMap<Entry, { before: Moment; after: Moment }>();

function advanced(before: Moment, entry: Entry): Moment {
  const known = remembered.get(entry);
  if (known?.before === before) return known.after;
  const after = 'takenAt' in entry ? afterTest(before, entry) : afterWorkout(before, entry);
  remembered.set(entry, { before, after });
  return after;
}

/** The latest result from before the window. */
function resultBefore({ tests, sessions }: Evidence, start: number, since: number): number | undefined {
  const final = sessions
    .slice(Math.max(0, start - WINDOW.shortest), start)
    .findLast((session) => testResultOf(session) !== null);
  const test = tests.findLast((entry) => timeOf(entry) <= since);
  return final && (!test || timeOf(final) > timeOf(test)) ? (testResultOf(final) ?? undefined) : test?.reps;
}

/** What was known before the window, and then after each of its tests and workouts up to `now`. */
export function timelineOf(book: Evidence, now: number): Moment[] {
  const { profile, tests, sessions } = asOf(book, now);
  if (!profile) return [];
  const start = Math.max(0, Math.floor((sessions.length - WINDOW.shortest) / WINDOW.step) * WINDOW.step);
  const lastLeftOut = sessions[start - 1];
  const since = lastLeftOut ? timeOf(lastLeftOut) : -Infinity;

  const recentTests = tests.slice(-MOST_TESTS).filter((test) => timeOf(test) > since);
  const entries = [...recentTests, ...sessions.slice(start)]
    .map((entry) => ({ entry, time: timeOf(entry) }))
    .sort((a, b) => a.time - b.time);

  let moment = lastLeftOut
    ? startingFrom(resultBefore(book, start, since) ?? profile.initialTestReps, OLD_TEST_DOUBT)
    : startingFrom(profile.initialTestReps, 0);
  return [moment, ...entries.map(({ entry }) => (moment = advanced(moment, entry)))];
}
