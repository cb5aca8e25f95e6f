import type { Page } from '@playwright/test';
import type { Tours } from '../tours/types';
import { text } from './app';
import {
  controlsOn,
  doubleTap,
  markPlace,
  prepareForDoubleTaps,
  setAnimationSpeed,
  tap,
  whereIs,
  type Control,
} from './doubleTap';

type Tour = Tours[string];

const ARRIVED = new Error('The tour has reached the stop.');
const isWayOut = ({ name }: Control) => /^(Back|Cancel|Close)$/.test(name);

/** Leaves the app, with only `storage` stored. */
async function reset(page: Page, storage = {}) {
  for (const other of page.context().pages()) if (other !== page) await other.close();
  await page.goto('/icon-192.png');
  await page.evaluate((entries) => {
    [localStorage, sessionStorage].forEach((store) => store.clear());
    Object.assign(localStorage, entries);
  }, storage);
  await page.clock.resume();
}

async function walk(page: Page, tour: Tour, atStop: () => Promise<void>) {
  await setAnimationSpeed(page, 50);
  await tour(page, async (sign) => {
    await text(page, sign).first().waitFor();
    await atStop();
  });
}

/** Walks the tour once, and gives each stop's controls with two ways back to it: a quick one, and a sure one. */
async function stopsOf(page: Page, tour: Tour) {
  const stops: { controls: Control[]; waysBack: (() => Promise<void>)[] }[] = [];
  await walk(page, tour, async () => {
    const index = stops.length;
    const { url, isDialog, opener } = await whereIs(page);
    const [storage, time] = await page.evaluate(() => [{ ...localStorage }, Date.now()] as const);

    async function reopen() {
      await reset(page, storage);
      await page.clock.setSystemTime(time);
      await page.goto(url);
      await page.locator('button:visible').first().waitFor();
      if (isDialog) await tap(page, opener);
    }

    async function walkAgain() {
      await reset(page);
      await page.evaluate(async () => {
        for (const { name } of await indexedDB.databases()) indexedDB.deleteDatabase(name!);
      });
      let passed = 0;
      await walk(page, tour, async () => {
        if (passed++ === index) throw ARRIVED;
      }).catch((error) => {
        if (error !== ARRIVED) throw error;
      });
    }

    stops.push({ controls: await controlsOn(page), waysBack: [reopen, walkAgain] });
  });
  return stops;
}

/**
 * Double-taps each kind of control on a tour, other than those in `tapped`, to which it adds. Resolves to the
 * names of what each first and second tap pressed.
 */
export async function doubleTapTour(page: Page, tour: Tour, tapped: Set<string>) {
  const taps: { kind: string; first?: string; second?: string }[] = [];

  /** Resolves to whether any of them was showing. */
  async function tapShowing(controls: Control[]) {
    const before = taps.length;
    await setAnimationSpeed(page, 0);
    const returnHere = await markPlace(page);
    // Ways out come first, since they change nothing and are easily returned from.
    for (const { kind } of [...controls.filter(isWayOut), ...controls.filter((other) => !isWayOut(other))]) {
      if (tapped.has(kind)) continue;
      const pressed = (await doubleTap(page, kind)) ?? (await returnHere().then(() => doubleTap(page, kind)));
      if (!pressed) continue;
      tapped.add(kind);
      taps.push({ kind, ...pressed });
    }
    return taps.length > before;
  }

  await prepareForDoubleTaps(page);
  for (const { controls, waysBack } of await stopsOf(page, tour)) {
    const untapped = () => controls.filter(({ kind }) => !tapped.has(kind));
    for (const goBack of waysBack) {
      while (untapped().length > 0) {
        await goBack();
        if (!(await tapShowing(untapped()))) break;
      }
    }
    for (const { kind } of untapped()) taps.push({ kind });
  }
  return taps;
}
