import { lastSetOf, onTarget, times, traineeAfter } from '@test/coaching';
import { newTrainee, NOW, oneShort } from '@test/logbooks';
import { DAY_MS } from '@/lib/calendar';
import { button, expect, expectAccessible, openApp, press, test, text } from './support/app';
import { doWorkout, restDays } from './support/training';

const coach = (page) => page.getByRole('region', { name: 'Coach' });
const targetsIn = (scope) => scope.getByRole('img', { name: /^Sets:/ });

/** Accepts the offer on Summary, and checks that Home then has the targets that it showed. */
async function acceptShownTargets(page, name: string, sets: string) {
  await expect(targetsIn(coach(page))).toHaveAccessibleName(`Sets: ${sets} or more`);
  await press(page, name);
  await expect(button(page, 'Undo')).toBeHidden();
  await press(page, 'Done');
  await expect(targetsIn(page)).toHaveAccessibleName(`Sets: ${sets} or more`);
}

test('two easy days lead to harder targets', async ({ page }) => {
  await openApp(page, traineeAfter(8, [lastSetOf(8)]));
  await doWorkout(page, { max: 9 });
  await expect(coach(page)).toContainText(
    'Your last two max-effort sets, 8 and 9, were well above their minimum.',
  );
  await expect(coach(page)).toContainText('Instead of 4 3 3 3 2+');
  await press(page, 'See every day');
  await expect(page.getByRole('listitem').filter({ hasText: ' s rest' })).toHaveCount(16);
  await expectAccessible(page);
  await press(page, 'Close');
  await acceptShownTargets(page, 'Use harder targets', '4 reps, 4 reps, 4 reps, 4 reps, 3 reps');
});

test('two failures lead back a week, and one more to lighter targets', async ({ page }) => {
  await openApp(page, traineeAfter(12, [...times(7, onTarget), oneShort]));
  await doWorkout(page, { short: true });
  await acceptShownTargets(page, 'Go back a week', '6 reps, 5 reps, 5 reps, 5 reps, 4 reps');
  await expect(text(page, 'Week 2 · Day 1')).toBeVisible();
  await restDays(page);
  await doWorkout(page, { short: true });
  await acceptShownTargets(page, 'Use lighter targets', '5 reps, 5 reps, 4 reps, 4 reps, 3 reps');
});

test('a declined offer stays away', async ({ page }) => {
  await openApp(page, traineeAfter(12, [...times(4, onTarget), oneShort, oneShort]));
  await expect(coach(page)).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Stay on this day');
  await page.reload();
  await doWorkout(page, { short: true });
  await expect(coach(page)).toBeHidden();
});

test('after a break, a retest refits the plan to a lower level', async ({ page }) => {
  await openApp(page, traineeAfter(12, times(4, onTarget)), { now: NOW + 20 * DAY_MS });
  await expect(button(page, 'Ease back in')).toBeVisible();
  await press(page, 'Test my max');
  await press(page, 'Save result');
  await expect(text(page, 'Enter a whole number from 0 to 100.')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('textbox', { name: 'Max reps' }).fill('8');
  await press(page, 'Save result');
  await expect(text(page, '8, down from 12')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Intermediate' })).toBeChecked();
  await expectAccessible(page);
  await press(page, 'Refit my plan');
  await expect(text(page, 'Week 2 · Day 2')).toBeVisible();
  await expect(targetsIn(page)).toHaveAccessibleName('Sets: 5 reps, 4 reps, 3 reps, 3 reps, 3 reps or more');
  await expect(coach(page)).toBeHidden();
});

test('a real test takes the place of an estimate', async ({ page }) => {
  const data = newTrainee({ reps: 4 });
  await openApp(page, { ...data, tests: [{ ...data.tests[0], estimated: true }] });
  await press(page, 'Test my max');
  await expect(page.getByRole('switch', { name: 'Replace my last result of 4' })).toBeChecked();
  await page.getByRole('textbox', { name: 'Max reps' }).fill('12');
  await press(page, 'Back');
  await press(page, 'Keep editing');
  await press(page, 'Save result');
  await press(page, 'Refit my plan');
  await expect(targetsIn(page)).toHaveAccessibleName('Sets: 5 reps, 5 reps, 5 reps, 5 reps, 4 reps or more');
  await expect(coach(page)).toBeHidden();
});
