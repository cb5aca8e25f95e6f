// Builds data through the real rules, for Jest, Playwright and the benchmarks alike.
import { FORMAT_SLOT, FORMAT_VERSION, generationPrefix, HEAD_KEY, headText } from '@/db/keys';
import { emptyData } from '@/db/layout';
import { toSlots } from '@/db/slots';
import { DAY_MS } from '@/lib/calendar';
import { fitPlan } from '@/training/fitting/fitPlan';
import { levelFor } from '@/training/maxes';
import { onboard } from '@/training/onboarding';
import { activePlanOf, enroll } from '@/training/enrollments';
import { recordSet, startWorkout } from '@/training/workoutFlow';
import type { StoredData } from '@/types/storedData';

/** A Wednesday evening. */
export const NOW = Date.parse('2027-01-06T17:00:00Z');

export const apply = (data: StoredData, rule, payload?): StoredData => ({ ...data, ...rule(data, payload) });

export function newTrainee({ reps = 8, weightKg = 70, level = levelFor(reps), now = NOW - 2 * DAY_MS } = {}) {
  return apply(emptyData, onboard, {
    id: 'round-1',
    now,
    weightKg,
    units: 'kg',
    reps,
    estimated: false,
    level,
  });
}

/** Trains the next day. `reps` turns its targets into what was done, and may stop early. */
export function trained(
  data: StoredData,
  { at = NOW, id = `workout-${at}`, reps = (targets: number[]) => targets } = {},
) {
  let next = apply(data, startWorkout, { id, now: at });
  reps(next.liveWorkout!.day.sets).forEach((done, index) => {
    next = apply(next, recordSet, { index, reps: done, now: at + (index + 1) * 110_000 });
  });
  return next;
}

export const oneShort = (targets: number[]) => targets.map((reps, index) => (index === 1 ? reps - 1 : reps));

/** `count` workouts, three a week up to two days before `now`, through as many rounds as that takes. */
export function longHistory(count: number, now = NOW): StoredData {
  const timeOf = (index: number) => now - (2 + Math.floor(((count - 1 - index) * 7) / 3)) * DAY_MS;
  let data = newTrainee({ now: timeOf(-1) });
  const sessions = [];
  for (let index = 0; index < count; index++) {
    const at = timeOf(index);
    const max = 8 + (Math.floor(index / 18) % 11);
    const { isTest } = activePlanOf(data)!.day;
    data = trained(data, {
      at,
      reps: (targets) => targets.with(-1, isTest ? max + 1 : targets.at(-1)! + (index % 2)),
    });
    if (isTest) {
      const [id, later] = [`round-${at}`, at + 3_600_000];
      const plan = fitPlan({ id, level: levelFor(max + 1), max: max + 1 });
      data = apply(data, enroll, { id, plan, now: later });
    }
    // Filing into an empty list keeps this linear.
    sessions.push(...data.sessions);
    data = { ...data, sessions: [], reopenPoint: null };
  }
  return { ...data, sessions };
}

/** The keys and values that storage holds for this data. */
export const storageEntries = (data: StoredData): [string, string][] => [
  [HEAD_KEY, headText(1)],
  [generationPrefix(1) + FORMAT_SLOT, String(FORMAT_VERSION)],
  ...[...toSlots(data)].map(([slot, value]): [string, string] => [
    generationPrefix(1) + slot,
    JSON.stringify(value),
  ]),
];
