import type { CDPSession, Page } from '@playwright/test';

export interface Control {
  name: string;
  /** The same for controls that differ only in a number, such as the rows of a list. */
  kind: string;
}

/** Runs in the page, as `tapper`. */
function installTapper() {
  const CONTROLS =
    'button, input, [role=button], [role=tab], [role=switch], [role=radio], [role=checkbox], [role=link]';
  const nameOf = (element: Element) =>
    (element.ariaLabel ?? element.textContent ?? '').replace(/\p{Co}/gu, '');
  let opener: string | undefined;
  addEventListener(
    'click',
    ({ target }) => {
      const control = (target as Element).closest(CONTROLS);
      opener = shown().find(({ element }) => element === control)?.kind;
      // The window's name outlasts a reload.
      window.name = control && control.ariaDisabled !== 'true' ? nameOf(control) || 'a field' : '';
    },
    true,
  );

  function shown() {
    const dialog = [...document.querySelectorAll('[aria-modal=true]')].at(-1);
    const place = `${location.pathname.replace(/[^/]*\d[^/]*/g, '*')}${dialog ? ' dialog' : ''}`;
    return [...(dialog ?? document).querySelectorAll(CONTROLS)]
      .filter((element) => element.tagName !== 'INPUT' && element.ariaDisabled !== 'true')
      .filter((element) => element.checkVisibility({ visibilityProperty: true }))
      .map((element) => {
        const name = nameOf(element);
        const isInTabBar = element.role === 'tab' && /^(Home|Plans|History|Music)$/.test(name);
        return {
          element,
          name,
          kind: `${isInTabBar ? 'tab bar' : place} ${name.replace(/\d.*/s, '#').replace(/^\w+day #/, 'date')}`,
        };
      });
  }

  Object.assign(window, {
    tapper: {
      controls: () => shown().map(({ name, kind }) => ({ name, kind })),
      /** Ends the wait after the last tap, and gives the middle of a control. */
      async aim(wanted: string) {
        const waits = document.head.getAnimations();
        await Promise.all(
          waits.map((wait) => (wait.finish(), new Promise((done) => (wait.onfinish = done)))),
        );
        const element = shown().find(({ kind }) => kind === wanted)?.element;
        if (!element) return null;
        window.name = '';
        element.scrollIntoView({ block: 'center' });
        const { x, y, width, height } = element.getBoundingClientRect();
        return [x + width / 2, y + height / 2];
      },
      place() {
        const { navigation } = window as any;
        const previous = navigation.entries()[navigation.currentEntry.index - 1];
        return {
          url: location.href,
          previousUrl: previous?.sameDocument && previous.url,
          isDialog: document.querySelector('[aria-modal=true]') !== null,
          opener,
        };
      },
      /** Waits for a frame without the page's clock, which may be stopped. */
      drawn: () =>
        new Promise((done) => new IntersectionObserver(done).observe(document.body)).then(() => {}),
    },
  });
}

declare const tapper: any;

export async function prepareForDoubleTaps(page: Page) {
  page.on('filechooser', () => {});
  page.on('dialog', (leaving) => leaving.accept());
  await page.addInitScript(installTapper);
}

export const controlsOn = (page: Page): Promise<Control[]> => page.evaluate(() => tapper.controls());

const sessions = new WeakMap<Page, CDPSession>();

/** Sets how fast animations run. They time the wait after a tap, so at 0 any two taps are a double tap. */
export async function setAnimationSpeed(page: Page, playbackRate: number) {
  if (!sessions.has(page)) sessions.set(page, await page.context().newCDPSession(page));
  await sessions.get(page)!.send('Animation.setPlaybackRate', { playbackRate });
}

/** Resolves to the name of the control that the tap pressed, once the screen has changed. */
async function tapAt(page: Page, [x, y]: number[]): Promise<string | undefined> {
  await page.mouse.click(x, y);
  // `waitForFunction` outlasts a reload, which a few buttons cause.
  const drawn = await page.waitForFunction(() => tapper.drawn().then(() => [window.name]));
  return (await drawn.jsonValue())[0] || undefined;
}

const aimAt = (page: Page, kind?: string) => page.evaluate((wanted) => tapper.aim(wanted), kind);

/** Taps a control if it is showing. */
export async function tap(page: Page, kind?: string) {
  const point = await aimAt(page, kind);
  if (point) await tapAt(page, point);
}

/**
 * Taps twice in one place, letting the screen change in between. Resolves to the controls that each tap
 * pressed, or to null if the control is not showing. Animations must be stopped.
 */
export async function doubleTap(page: Page, kind: string) {
  const point = await aimAt(page, kind);
  return point && { first: await tapAt(page, point), second: await tapAt(page, point) };
}

/** `opener` is the control that was pressed last. */
export const whereIs = (page: Page) => page.evaluate(() => tapper.place());

/** Returns a quick attempt to come back here after a tap, by going back or by opening this again. */
export async function markPlace(page: Page) {
  const { url, isDialog, opener } = await whereIs(page);
  return async () => {
    const now = await whereIs(page);
    if (now.isDialog && !isDialog) await page.keyboard.press('Escape');
    else if (now.url !== url && now.previousUrl === url) await page.goBack();
    else if (now.url !== url || now.isDialog !== isDialog) await tap(page, opener);
    await page.evaluate(() => tapper.drawn());
  };
}
