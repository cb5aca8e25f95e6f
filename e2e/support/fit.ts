import type { Page } from '@playwright/test';
import { expect, text } from './app';

/** Runs in the page. Names the words that are cut off or broken in two, and the controls under 44 px. */
function misfits() {
  const found = new Set<string>();
  const dialog = [...document.querySelectorAll('[aria-modal=true]')].at(-1);
  const isShown = (element: Element) => element.checkVisibility({ visibilityProperty: true });

  const walker = document.createTreeWalker(dialog ?? document.querySelector('#root')!, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const parent = node.parentElement!;
    if (!isShown(parent)) continue;
    // A name that the trainee gave may end in an ellipsis, as long as that shows.
    if (getComputedStyle(parent).textOverflow === 'ellipsis') {
      if (parent.getBoundingClientRect().right > innerWidth - 16)
        found.add(`“${node.textContent}” sticks out`);
      continue;
    }
    const frame = parent.closest('div, h1, h2')!.parentElement!.getBoundingClientRect();
    for (const { 0: word, index } of node.textContent!.matchAll(/[\p{L}\p{N}]+/gu)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const { left, right } = range.getBoundingClientRect();
      if (range.getClientRects().length > 1) found.add(`“${word}” is broken over two lines`);
      if (left < Math.max(0, frame.left - 2) || right > Math.min(innerWidth, frame.right + 2))
        found.add(`“${word}” sticks out`);
    }
  }

  const controls = 'button, input, [role=tab], [role=switch], [role=radio], [role=checkbox], [role=link]';
  for (const control of [...(dialog ?? document).querySelectorAll(controls)].filter(isShown)) {
    const { width, height, left, right } = control.getBoundingClientRect();
    const name = control.ariaLabel ?? control.textContent;
    if (Math.min(width, height) < 43.5) found.add(`“${name}” is ${width} × ${height}`);
    if (left < 0 || right > innerWidth) found.add(`“${name}” sticks out`);
  }
  return [...found];
}

export async function expectFits(page: Page, sign: string | RegExp) {
  await text(page, sign).first().waitFor();
  await page.evaluate(() => document.fonts.ready);
  await expect.poll(() => page.evaluate(misfits), { message: String(sign), timeout: 3000 }).toEqual([]);
}

/** The text size is doubled as a browser's own setting would. */
export async function shrinkScreenAndEnlargeText(page: Page) {
  await page.setViewportSize({ width: 320, height: 640 });
  await page.addInitScript(() =>
    addEventListener('DOMContentLoaded', () => (document.documentElement.style.fontSize = '200%')),
  );
}
