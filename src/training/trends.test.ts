import fc from 'fast-check';
import { newTrainee, trained } from '@test/logbooks';
import { dateOfDay, dayNumber } from '@/lib/calendar';
import { allTimeTrend, axisTop, MOST_POINTS, weekTrend } from './trends';

const TODAY = '2027-01-06';
const [sample] = trained(newTrainee()).sessions;

const workouts = (entries: [daysAgo: number, reps: number][]) =>
  entries
    .toSorted(([a], [b]) => b - a)
    .map(([daysAgo, reps], index) => ({
      ...sample,
      id: String(index),
      localDate: dateOfDay(dayNumber(TODAY) - daysAgo),
      totalReps: reps,
      kcal: reps / 2,
    }));

const histories = (days: number) =>
  fc.array(fc.tuple(fc.nat(days), fc.nat(300)), { maxLength: 200, size: 'max' }).map(workouts);
const repsOf = ({ points }) => points.map(({ reps }) => reps);

test('the week is the last seven days, with a point for each workout and each day without', () => {
  const trend = weekTrend(
    workouts([
      [7, 99],
      [6, 10],
      [2, 20],
      [2, 0],
      [0, 40],
    ]),
    [],
    TODAY,
  );
  expect(trend.points.map(({ axisLabel }) => axisLabel).join(' ')).toBe('Thu Fri Sat Sun Mon Mon Tue Wed');
  expect(repsOf(trend)).toEqual([10, null, null, null, 20, 0, null, 40]);
  expect(trend.totals).toMatchObject({ workouts: 4, reps: 70, kcal: 35 });
});

test('a workout dated tomorrow by a flight west is in the week, but not one from a wrong clock', () => {
  const trend = weekTrend(
    workouts([
      [-1, 30],
      [-400, 50],
    ]),
    [],
    TODAY,
  );
  expect(trend.points.at(-1)).toMatchObject({ name: 'Thursday 7 January', reps: 30 });
  expect(trend.totals.reps).toBe(30);
});

test("the week's bars add up to its total", () => {
  fc.assert(
    fc.property(histories(60), (sessions) => {
      const trend = weekTrend(sessions, [], TODAY);
      const recent = sessions
        .filter(({ localDate }) => localDate >= '2026-12-31')
        .map(({ totalReps }) => totalReps);
      expect(repsOf(trend).filter((reps) => reps !== null)).toEqual(recent);
      expect(trend.totals.reps).toBe(recent.reduce((a, b) => a + b, 0));
    }),
  );
});

test('all time has a bar for each workout while they fit, and never too many', () => {
  fc.assert(
    fc.property(fc.constantFrom(30, 700, 4000, 15_000).chain(histories), (sessions) => {
      const trend = allTimeTrend(sessions, []);
      const reps = sessions.map(({ totalReps }) => totalReps);
      expect(trend.points.length).toBeLessThanOrEqual(MOST_POINTS);
      expect(trend.totals.reps).toBe(reps.reduce((a, b) => a + b, 0));
      if (sessions.length <= MOST_POINTS) expect(repsOf(trend)).toEqual(reps);
      expect(Math.max(...repsOf(trend))).toBeLessThanOrEqual(Math.max(...reps));
    }),
  );
});

test.each([
  [100, 'week', 'Week of 4 January 2027'],
  [1000, 'month', 'January 2027'],
  [3000, 'quarter', '1st quarter 2027'],
  [9000, 'year', '2027'],
])('%i days of daily workouts are averaged by %s', (length, grain, name) => {
  const trend = allTimeTrend(
    workouts(Array.from({ length }, (_, daysAgo) => [daysAgo, daysAgo === 0 ? 16 : 10])),
    [],
  );
  expect(trend.grain).toBe(grain);
  expect(trend.points.at(-1)).toMatchObject({ name, reps: grain === 'week' ? 12 : 11 });
});

test('the axis reaches the highest value, wastes little, and halves evenly', () => {
  fc.assert(
    fc.property(fc.double({ min: 0, max: 12_000, noNaN: true }), (highest) => {
      const top = axisTop(highest);
      expect(top).toBeGreaterThanOrEqual(highest);
      expect(top).toBeLessThanOrEqual(Math.max(10, highest * 1.5));
      expect(top % 2).toBe(0);
    }),
  );
});

test('the best set counts the tests of its period, as Home does', () => {
  const tests = [
    { reps: 30, takenAt: '2026-11-01T12:00:00Z', estimated: false },
    { reps: 25, takenAt: '2027-01-04T12:00:00Z', estimated: false },
    { reps: 40, takenAt: '2027-01-05T12:00:00Z', estimated: true },
  ];
  expect(allTimeTrend([sample], tests).totals.bestSet).toBe(30);
  expect(weekTrend([sample], tests, TODAY).totals.bestSet).toBe(25);
});
