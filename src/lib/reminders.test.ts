import fc from 'fast-check';
import { reminderSchema } from '@/types/reminder';
import { alertsOf, MAX_WEEKLY_ALERTS, problemWith, ringing, withReminder } from './reminders';
import { daysText, timeText } from './reminderWording';

const draft = fc.record({
  id: fc.nat(25).map(String),
  hour: fc.nat(23),
  minute: fc.nat(59),
  weekdays: fc.array(fc.integer({ min: 1, max: 7 }), { maxLength: 20, size: 'max' }),
  enabled: fc.oneof(fc.constant(true), fc.boolean()),
});
const drafts = fc.array(draft, { minLength: 20, maxLength: 60 });

test('whatever a backup holds, the notifications are distinct and within the limit', () => {
  fc.assert(
    fc.property(drafts, (list) => {
      const reminders = list.map((item, index) => ({ ...item, id: `r${index}`, notificationIds: [] }));
      const ids = ringing(reminders)
        .flatMap(alertsOf)
        .map(({ id }) => id);
      expect(ids.length).toBeLessThanOrEqual(MAX_WEEKLY_ALERTS);
      expect(new Set(ids).size).toBe(ids.length);
      for (const silent of reminders.filter((item) => item.enabled && !ringing(reminders).includes(item))) {
        const needed = new Set(silent.weekdays).size;
        expect(needed === 0 || ids.length + needed > MAX_WEEKLY_ALERTS).toBe(true);
      }
    }),
  );
});

test('after any accepted changes, every reminder that is on rings', () => {
  fc.assert(
    fc.property(drafts, (list) => {
      const reminders = list.reduce(
        (saved, next) => (problemWith(saved, next) ? saved : withReminder(saved, next)),
        [],
      );
      expect(ringing(reminders)).toEqual(reminders.filter(({ enabled }) => enabled));
      expect(reminders.map((reminder) => reminderSchema.parse(reminder))).toEqual(reminders);
    }),
  );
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
