import { dateText } from '@/lib/text';
import type { MaxTest } from '@/types/profile';
import type { Session } from '@/types/workout';
import { dateOfDay, dayNumber, toLocalDate, weekNumber } from '@/lib/calendar';
import { sum, toTenth } from '@/lib/numbers';
import { bestSet, lifetimeReps } from './totals';

// What History's totals and charts show.

export type Span = 'week' | 'all';
export type Measure = 'reps' | 'kcal';

/** A workout, the average of several, or a day without one, whose measures are null. */
interface TrendPoint extends Record<Measure, number | null> {
  axisLabel: string;
  name: string;
}

export interface Trend {
  /** What one point stands for. */
  grain: 'workout' | 'week' | 'month' | 'quarter' | 'year';
  points: TrendPoint[];
  totals: Record<Measure | 'workouts' | 'bestSet', number>;
}

/** More bars than this cannot be told apart on a small phone. */
export const MOST_POINTS = 48;

/** After a flight west, a workout's date can be this far ahead of today's. */
const MOST_DAYS_AHEAD = 2;

interface Grain {
  name: Trend['grain'];
  keyOf: (session: Session) => string | number;
  /** date-fns patterns. */
  axisLabel: string;
  pointName: string;
}

const eachWorkout: Grain = {
  name: 'workout',
  keyOf: ({ id }) => id,
  axisLabel: 'd MMM',
  pointName: 'EEEE d MMMM',
};
const eachYear: Grain = {
  name: 'year',
  keyOf: ({ localDate }) => localDate.slice(0, 4),
  axisLabel: 'yyyy',
  pointName: 'yyyy',
};
const finerGrains: Grain[] = [
  eachWorkout,
  {
    name: 'week',
    keyOf: ({ localDate }) => weekNumber(localDate),
    axisLabel: 'd MMM',
    pointName: "'Week of' d MMMM yyyy",
  },
  {
    name: 'month',
    keyOf: ({ localDate }) => localDate.slice(0, 7),
    axisLabel: 'MMM yyyy',
    pointName: 'MMMM yyyy',
  },
  {
    name: 'quarter',
    keyOf: ({ localDate }) => `${localDate.slice(0, 4)}-${Math.ceil(Number(localDate.slice(5, 7)) / 3)}`,
    axisLabel: 'QQQ yyyy',
    pointName: 'QQQQ yyyy',
  },
];

function pointOf(date: string, sessions: readonly Session[], grain: Grain): TrendPoint {
  const average = (values: number[]): number | null =>
    values.length > 0 ? toTenth(sum(values) / values.length) : null;
  return {
    axisLabel: dateText(date, grain.axisLabel),
    name: dateText(date, grain.pointName),
    reps: average(sessions.map(({ totalReps }) => totalReps)),
    kcal: average(sessions.map(({ kcal }) => kcal)),
  };
}

type Group = [Session, ...Session[]];

/** Stops as soon as there are more than `most` groups. */
function groupsOf(sessions: readonly Session[], { keyOf }: Grain, most = Infinity): Group[] {
  const groups = new Map<string | number, Group>();
  for (const session of sessions) {
    const key = keyOf(session);
    const group = groups.get(key);
    if (group) group.push(session);
    else groups.set(key, [session]);
    if (groups.size > most) break;
  }
  return [...groups.values()];
}

const totalsOf = (sessions: readonly Session[], tests: readonly MaxTest[]): Trend['totals'] => ({
  workouts: sessions.length,
  reps: lifetimeReps(sessions),
  kcal: toTenth(sum(sessions.map(({ kcal }) => kcal))),
  bestSet: bestSet(sessions, tests),
});

/** Each workout has its own point while they fit. Beyond that, points average the shortest period that does. */
export function allTimeTrend(sessions: readonly Session[], tests: readonly MaxTest[]): Trend {
  const grain =
    finerGrains.find((finer) => groupsOf(sessions, finer, MOST_POINTS).length <= MOST_POINTS) ?? eachYear;
  const points = groupsOf(sessions, grain).map((group) => pointOf(group[0].localDate, group, grain));
  return { grain: grain.name, points, totals: totalsOf(sessions, tests) };
}

/** The last seven days: a point for each workout, and an empty one for each day without. */
export function weekTrend(sessions: readonly Session[], tests: readonly MaxTest[], today: string): Trend {
  const dates = Array.from({ length: 7 + MOST_DAYS_AHEAD }, (_, index) =>
    dateOfDay(dayNumber(today) - 6 + index),
  );
  const shown = new Set(dates);
  const recent = sessions.filter(({ localDate }) => shown.has(localDate));
  const lastDate = recent.reduce((last, { localDate }) => (localDate > last ? localDate : last), today);
  const grain = { ...eachWorkout, axisLabel: 'EEE' };
  const points = dates
    .filter((date) => date <= lastDate)
    .flatMap((date) => {
      const trained = recent.filter(({ localDate }) => localDate === date);
      return trained.length > 0
        ? trained.map((session) => pointOf(date, [session], grain))
        : pointOf(date, [], grain);
    });
  const recentTests = tests.filter(({ takenAt }) => shown.has(toLocalDate(Date.parse(takenAt))));
  return { grain: 'workout', points, totals: totalsOf(recent, recentTests) };
}

const ROUND_TOPS = [10, 12, 16, 20, 30, 40, 50, 60, 80];

/** The lowest round number that reaches `highest`. Its half is whole, for the middle line. */
export function axisTop(highest: number, scale = 1): number {
  const top = ROUND_TOPS.find((round) => round * scale >= highest);
  return top === undefined ? axisTop(highest, scale * 10) : top * scale;
}
