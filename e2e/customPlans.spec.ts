import type { Page } from '@playwright/test';
import { graduate, onLadders } from '@test/customPlans';
import { newTrainee, NOW, trained } from '@test/logbooks';
import { button, expect, expectAccessible, openApp, openTab, press, test, text } from './support/app';

const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const REASON = 'Finish any built-in plan to unlock making your own.';

test('acceptance 7: New plan is locked until a built-in plan is completed', async ({ page }) => {
  await openApp(page, newTrainee(), { path: '/plans' });
  await expect(button(page, 'New plan')).toBeDisabled();
  await expect(text(page, REASON)).toBeVisible();
  await page.goto('/plan-editor');
  await expect(text(page, REASON)).toBeVisible();
  await expect(field(page, 'Plan name')).toHaveCount(0);
  await expectAccessible(page);

  await openApp(page, graduate(), { path: '/plans', now: null });
  await press(page, 'New plan');
  await expect(field(page, 'Plan name')).toBeVisible();
});

test('a plan of sixty days is typed once, copied, checked, saved and activated', async ({ page }) => {
  await openApp(page, graduate(), { path: '/plans' });
  await press(page, 'New plan');
  await press(page, 'Save plan');
  await expect(text(page, 'Enter a name of 1 to 40 characters.')).toBeVisible();
  await field(page, 'Plan name').fill(' Big  block ');
  await field(page, 'Weeks').fill('13');
  await expect(text(page, 'Enter a whole number from 1 to 12.')).toBeVisible();
  await field(page, 'Weeks').fill('12');
  await field(page, 'Days a week').fill('5');
  await field(page, 'Day 1, set 1 reps').fill('9');
  await press(page, 'Add a set to day 1');
  await press(page, 'Copy day 1');
  await press(page, 'Every day this week');
  await press(page, 'Dismiss');
  await press(page, 'Copy week 1');
  await press(page, 'Every later week');
  await press(page, 'Dismiss');

  await openTab(page, '12');
  await expect(field(page, 'Day 5, set 1 reps')).toHaveValue('9');
  await field(page, 'Day 5, set 6 reps').fill('51');
  await field(page, 'Day 5, rest in seconds').fill('301');
  await openTab(page, '2');
  await press(page, 'Save plan');
  await expect(text(page, 'Not saved. Check Week 12 · Day 5.')).toBeVisible();
  await expect(text(page, 'Enter a whole number from 1 to 50.')).toBeVisible();
  await expect(text(page, 'Enter a whole number from 30 to 300.')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Day 5, set 6 reps').fill('50');
  await field(page, 'Day 5, rest in seconds').fill('300');
  await press(page, 'Save plan');
  await expect(page.getByRole('heading', { level: 1, name: 'Big block' })).toBeVisible();
  await press(page, 'Activate this plan');
  await press(page, 'Activate');
  await expect(page.getByRole('img', { name: /^Sets: 9 reps, 4 reps/ }).first()).toBeVisible();
  await expect(button(page, 'Start')).toBeVisible();
  await page.goto('/plans');
  await expect(button(page, /^Big block/)).toContainText('Active · 12 weeks · 5 days a week');
});

test('leaving with unsaved changes asks first', async ({ page }) => {
  await openApp(page, graduate(), { path: '/plans' });
  await press(page, 'New plan');
  await field(page, 'Plan name').fill('Half done');
  await page.goBack();
  await press(page, 'Keep editing');
  await expect(field(page, 'Plan name')).toHaveValue('Half done');
  await expect(page).toHaveURL('/plan-editor');
  await press(page, 'Back');
  await press(page, 'Discard changes');
  await expect(button(page, 'New plan')).toBeVisible();

  await page.goto('/plan-editor');
  await field(page, 'Plan name').fill('Reached by its address');
  await press(page, 'Back');
  await expect(text(page, 'Discard your changes?')).toBeVisible();
});

test('the active plan is cut short, duplicated and deleted, and its history stays', async ({ page }) => {
  await openApp(page, trained(onLadders(), { at: NOW - 3_600_000 }), { path: '/plan-editor?id=ladders' });
  await field(page, 'Days a week').fill('1');
  await press(page, 'Save plan');
  await expect(text(page, 'Week 2 · Day 1')).toBeVisible();

  await page.goto('/plan-editor?id=ladders');
  await press(page, 'Duplicate plan');
  await expect(button(page, /^Ladders copy/)).toContainText('4 weeks · 1 day a week');
  await press(page, 'Dismiss');
  await press(page, /^Ladders Active/);
  await press(page, 'Edit');
  await press(page, 'Delete plan');
  await press(page, 'Delete');
  await expect(button(page, /^Ladders/)).toHaveText([/^Ladders copy/]);
  await openTab(page, 'History');
  await expect(button(page, /Week 1 · Day 1, 20 reps/)).toContainText('Ladders');
});
