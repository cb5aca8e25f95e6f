import fc from 'fast-check';
import { reminderSchema } from '@/types/reminder';
import { reminder } from '@test/reminders';
import { reminderProblem } from './problem';
import { alertsOf, MAX_WEEKLY_ALERTS, remindersThatRing, threeDaysFrom, withReminder } from './schedule';
import { daysText, timeText } from './wording';

const draft = fc.record({
  id: fc.nat(25).map(String),
  hour: fc.nat(23),
  minute: fc.constantFrom(0, 59),
  weekdays: fc.array(fc.integer({ min: 1, max: 7 }), { maxLength: 20, size: 'max' }),
  enabled: fc.oneof(fc.constant(true), fc.boolean()),
});
const drafts = fc.array(draft, { minLength: 20, maxLength: 60 });

test('whatever a backup holds, the notifications are distinct and within the limit', () => {
  fc.assert(
    fc.property(drafts, (list) => {
      const reminders = list.map((item, index) => ({ ...item, id: `r${index}`, notificationIds: [] }));
      const ids = remindersThatRing(reminders)
        .flatMap(alertsOf)
        .map(({ id }) => id);
      expect(ids.length).toBeLessThanOrEqual(MAX_WEEKLY_ALERTS);
      expect(new Set(ids).size).toBe(ids.length);
      for (const silent of reminders.filter(
        (item) => item.enabled && !remindersThatRing(reminders).includes(item),
      )) {
        const needed = new Set(silent.weekdays).size;
        expect(needed === 0 || ids.length + needed > MAX_WEEKLY_ALERTS).toBe(true);
      }
    }),
  );
});

test('after any accepted changes, every reminder that is on rings, and no two at once', () => {
  fc.assert(
    fc.property(drafts, (list) => {
      const reminders = list.reduce(
        (saved, next) => (reminderProblem(saved, next) ? saved : withReminder(saved, next)),
        [],
      );
      expect(remindersThatRing(reminders)).toEqual(reminders.filter(({ enabled }) => enabled));
      const times = reminders
        .flatMap(alertsOf)
        .map(({ weekday, hour, minute }) => `${weekday} ${hour}:${minute}`);
      expect(new Set(times).size).toBe(times.length);
      expect(reminders.map((reminder) => reminderSchema.parse(reminder))).toEqual(reminders);
    }),
  );
});

test('a second reminder at one time is refused, but twins from a backup can be switched off', () => {
  const [first, twin] = [reminder('a', { weekdays: [1, 3] }), reminder('b', { weekdays: [3] })];
  expect(reminderProblem([first], twin)).toMatch('already have a reminder at 07:00 (Mon, Wed)');
  expect(reminderProblem([{ ...first, enabled: false }], twin)).toMatch('already have');
  expect(reminderProblem([first], { ...twin, minute: 1 })).toBeUndefined();
  expect(reminderProblem([first, twin], { ...twin, enabled: false })).toBeUndefined();
});

test('the offered days start today, with a rest day between', () => {
  expect(threeDaysFrom(+new Date(2027, 0, 9, 18, 44))).toEqual({ hour: 18, minute: 30, weekdays: [6, 1, 3] });
});

test('times and days read plainly', () => {
  expect(timeText({ hour: 7, minute: 5 })).toBe('07:05');
  const sets = [[], [7], [5, 1, 3, 1], [1, 2, 3, 4, 5], [7, 6], [1, 2, 3, 4, 5, 6, 7]];
  expect(sets.map((weekdays) => daysText({ weekdays }))).toEqual([
    'No days',
    'Sunday',
    'Mon, Wed, Fri',
    'Weekdays',
    'Weekends',
    'Every day',
  ]);
});
