import { differenceInCalendarISOWeeks } from 'date-fns';
import fc from 'fast-check';
import { dateOfDay, weekdayInitial, weekNumber } from '@/lib/calendar';
import { daysUntilNext } from './restDays';
import { bestSet, newBestIn, weekStreak } from './totals';

const on = (...dates) => dates.map((localDate) => ({ localDate, totalReps: 20 }));

test('weeks run from Monday to Sunday', () => {
  const day = fc.integer({ min: 15_000, max: 30_000 }).map(dateOfDay);
  fc.assert(
    fc.property(day, day, (a, b) => {
      expect(weekNumber(a) - weekNumber(b)).toBe(
        differenceInCalendarISOWeeks(`${a}T12:00`, `${b}T12:00`) + 0,
      );
    }),
  );
  expect(['2027-01-04', '2027-01-06', '2027-01-08'].map(weekdayInitial)).toEqual(['M', 'W', 'F']);
});

test('a streak survives rest days and the current week, and ends with an empty week', () => {
  const sessions = on('2026-12-10', '2026-12-27', '2026-12-28');
  const streaks = ['2026-12-30', '2027-01-10', '2027-01-11'].map((today) => weekStreak(sessions, today));
  expect(streaks).toEqual([2, 2, 0]);
});

test('a workout of no reps earns no streak week', () => {
  expect(weekStreak([...on('2026-12-30'), { localDate: '2027-01-05', totalReps: 0 }], '2027-01-06')).toBe(1);
});

test('a Monday workout counts while it is still Sunday where the trainee has flown', () => {
  expect(weekStreak(on('2026-12-30', '2027-01-04'), '2027-01-03')).toBe(2);
});

test('only strict pull-ups and real tests make a best set', () => {
  const session = {
    id: 'a',
    startedAt: '2027-01-06T10:00:00Z',
    sets: [{ actualReps: 12, movement: 'assisted' }, { actualReps: 3 }],
  };
  const test = (reps, estimated) => ({ reps, estimated, takenAt: '2027-01-01T10:00:00Z' });
  expect(bestSet([session], [test(9, true)])).toBe(3);
  expect(bestSet([session], [test(9, false)])).toBe(9);
  expect([2, 3].map((reps) => newBestIn(session, [session], [test(reps, false)]))).toEqual([3, null]);
});

test('the suggested day leaves a day of rest between three workouts a week', () => {
  const [last] = on('2027-01-04');
  expect(
    ['2027-01-04', '2027-01-05', '2027-01-09'].map((today) => daysUntilNext(last, undefined, 2, today)),
  ).toEqual([2, 1, 0]);
});
