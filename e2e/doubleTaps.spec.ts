import { newTrainee, NOW, trained } from '@test/logbooks';
import { expect, openApp, test } from './support/app';
import { doubleTapTour } from './support/doubleTapTour';
import { tours } from './tours';

/** Keys, counters and steppers, on which every tap is meant. */
const MAY_REPEAT =
  /^(\d|Erase digit|Count by tapping.*|One (fewer|more)|(Add|Remove) a (rep|set).*|15 seconds (less|more)|(Next|Previous) track|Repeat: \w+|(Earlier|Later) .*)$/;

const faultsIn = (taps: Awaited<ReturnType<typeof doubleTapTour>>) =>
  taps.flatMap(({ kind, first, second }) => {
    if (first === undefined) return `${kind}: the first tap missed`;
    if (second === undefined || (MAY_REPEAT.test(first) && MAY_REPEAT.test(second))) return [];
    return `${kind}: the second tap pressed “${second}”`;
  });

// Shared, so that Home's buttons are not tapped again on every tour.
const tapped = new Set<string>();

for (const [name, tour] of Object.entries(tours)) {
  test(`${name}: no double tap does two things`, async ({ page }) => {
    test.slow();
    expect(faultsIn(await doubleTapTour(page, tour, tapped))).toEqual([]);
  });
}

test('without the shields, a double tap on Undo is found', async ({ page }) => {
  await page.addInitScript(() =>
    addEventListener('DOMContentLoaded', () => {
      const sheet = document.head.appendChild(document.createElement('style'));
      sheet.textContent = '.tap-shield, button:not([aria-label=Undo]) { display: none !important }';
    }),
  );
  async function tour(_page, look) {
    await openApp(
      page,
      trained(newTrainee(), { at: NOW - 600_000, reps: (targets) => targets.slice(0, 2) }),
      { path: '/workout' },
    );
    await look('Set 3 of 5');
  }
  const faults = faultsIn(await doubleTapTour(page, tour, new Set()));
  expect(faults).toEqual(['/workout Undo: the second tap pressed “Undo”']);
});
