import type { Page } from '@playwright/test';
import { emptyData } from '@/db/layout';
import { activePlanOf } from '@/training/enrollments';
import { onboard } from '@/training/onboarding';
import { apply, newTrainee, NOW } from '@test/logbooks';
import { WearDataLayer, type Side } from '@test/wearDataLayer';
import { button, expect, expectAccessible, openApp, openTab, press, test, text } from './support/app';

/** Gives the page its side of the Data Layer, in place of the Kotlin module. */
async function plugIn(page: Page, dataLayer: WearDataLayer, side: Side) {
  const link = dataLayer.linkOf(side);
  const waiting = [];
  let wake = () => undefined;
  link.addListener('onItem', (item) => (waiting.push(item), wake()));
  await page.exposeFunction('callLink', (name, ...args) => link[name](...args));
  await page.exposeFunction('nextItem', async () => {
    if (waiting.length === 0) await new Promise((resolve) => (wake = resolve));
    return waiting.shift();
  });
  await page.addInitScript(`window.testWearLink = {
    async addListener(_event, listener) { for (;;) listener(await nextItem()); },
    ...Object.fromEntries(['put', 'read', 'hasDeviceWith', 'hasDeviceInReach'].map((name) =>
      [name, (...args) => callLink(name, ...args)])),
  }`);
}

async function openWatch(watch: Page, dataLayer: WearDataLayer, size: number) {
  await watch.setViewportSize({ width: size, height: size });
  await plugIn(watch, dataLayer, 'watch');
  await watch.addInitScript('window.buzzes = 0; navigator.vibrate = () => Boolean(++window.buzzes)');
  // Its own origin, so that it shares no storage with the phone.
  await watch.route('http://localhost/**', (route) => {
    const { pathname } = new URL(route.request().url());
    return route.fulfill({ path: `watch/wear/dist-web${pathname === '/' ? '/index.html' : pathname}` });
  });
  await watch.goto('http://localhost/');
}

/** Unscrolled, every word and key of the first screenful lies inside the circle, and keys are 44 px. */
async function expectFitsCircle(watch: Page) {
  const misfits = await watch.evaluate(() => {
    const radius = innerWidth / 2;
    const isInside = (box: DOMRect, corner: number) =>
      [box.left + corner, box.right - corner].every((x) =>
        [box.top + corner, box.bottom - corner].every(
          (y) => Math.hypot(x - radius, y - radius) + corner <= radius,
        ),
      );
    return [...document.querySelectorAll('[role=main] > :first-child :is([role=button], [dir])')]
      .filter((element) => {
        const box = element.getBoundingClientRect();
        if (element.role === 'button') return Math.min(box.width, box.height) < 44 || !isInside(box, 22);
        const words = document.createRange();
        words.selectNodeContents(element);
        return ![...words.getClientRects()].every((line) => isInside(line, 4));
      })
      .map((element) => element.textContent);
  });
  expect(misfits).toEqual([]);
}

const setup = { bands: ['medium'], hasLowBar: true, canHang: true, canLower: true };
const beginner = apply(emptyData, onboard, {
  id: 'round-1',
  now: NOW - 1e8,
  weightKg: 70,
  units: 'kg',
  reps: 1,
  estimated: false,
  level: 'beginner',
  setup,
});

for (const [size, trainee, names] of [
  [192, beginner, ['Row', 'Medium band']],
  [227, newTrainee(), ['Pull-up']],
] as const) {
  test(`a day trained out of reach on a round ${size} px watch counts once`, async ({
    page: phone,
    context,
  }) => {
    const { day } = activePlanOf(trainee)!;
    const dataLayer = new WearDataLayer();
    dataLayer.reset('app');
    await context.clock.install({ time: NOW });

    const watch = await context.newPage();
    await openWatch(watch, dataLayer, size);
    await expect(text(watch, 'No plan yet')).toBeVisible();
    await expectFitsCircle(watch);
    await plugIn(phone, dataLayer, 'phone');
    await openApp(phone, trainee, { now: null });
    await expect(text(watch, 'Week 1 · Day 1')).toBeVisible();
    await expectFitsCircle(watch);

    dataLayer.inReach = false;
    await press(watch, 'Start');
    await press(watch, 'Add a rep');
    await watch.reload();
    await expect(watch.getByRole('status')).toHaveText(String(day.sets[0] + 1));
    await expectAccessible(watch);
    await press(watch, 'Log set');

    await watch.reload();
    await expect(watch.getByRole('timer')).toHaveText(/^[0-2]:\d\d$/);
    await expectAccessible(watch);
    await context.clock.fastForward(day.restSec * 1000);
    await expect(text(watch, 'Set 2 of 5')).toBeVisible();
    expect(await watch.evaluate('buzzes')).toBe(1);

    await press(watch, 'Finish early');
    await expectFitsCircle(watch);
    await press(watch, 'Keep going');
    await press(watch, 'Remove a rep');
    // The second tap of each would land on Skip rest, and on Undo again.
    await button(watch, 'Log set').dblclick();
    await expect(watch.getByRole('timer')).toBeVisible();
    await button(watch, 'Undo').dblclick();
    await expect(text(watch, 'Set 2 of 5')).toBeVisible();
    await expect(watch.getByRole('status')).toHaveText(String(day.sets[1] - 1));
    await press(watch, 'Add a rep');
    const labels = [];
    for (let set = 2; set <= 5; set++) {
      await expectFitsCircle(watch);
      labels.push((await text(watch, / × /).innerText()).split(' × ')[0]);
      await press(watch, 'Log set');
      await expectFitsCircle(watch);
      await press(watch, set < 5 ? 'Skip rest' : 'Finish');
    }
    expect(labels).toEqual(expect.arrayContaining([...names]));
    await watch.reload();
    await expect(text(watch, '1 workout to sync')).toBeVisible();
    await expect(text(watch, 'Week 1 · Day 2')).toBeVisible();
    await expectFitsCircle(watch);
    await expect(text(phone, 'Week 1 · Day 1')).toBeVisible();

    // Each restart left a report of its own under way, so the workout arrives more than once.
    expect(dataLayer.underWay.filter((item) => item.text.includes('"loggedAt"')).length).toBeGreaterThan(1);
    dataLayer.comeIntoReach();
    await expect(text(watch, '1 workout to sync')).toBeHidden();
    await expect(button(watch, 'Start')).toBeVisible();

    await phone.reload();
    await expect(text(phone, 'Week 1 · Day 2')).toBeVisible();
    await openTab(phone, 'History');
    const total = day.sets.reduce((sum, target) => sum + target, 1);
    await expect(button(phone, /Week 1.*Day 1/)).toHaveAccessibleName(new RegExp(`\\b${total} reps`));
    await expect(text(phone, 'Watch')).toHaveCount(1);

    await phone.goto('/settings');
    await expect(text(phone, 'Watch paired')).toBeVisible();
    await expect(text(phone, /^Last synced 6 Jan 2027, 18:\d\d$/)).toBeVisible();
  });
}

test('with no watch, Settings says so', async ({ page }) => {
  await openApp(page, newTrainee(), { path: '/settings' });
  await expect(text(page, 'No watch paired')).toBeVisible();
  await expectAccessible(page);
});
