import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect, type Locator, type Page } from '@playwright/test';
import { NOW, storageEntries } from '@test/logbooks';
import { seedEntries } from './storage';

export { expect };

/** Every test also fails on an uncaught error, or on a request that leaves this machine. */
export const test = base.extend({
  context: async ({ context }, use) => {
    const faults: string[] = [];
    context.on('weberror', (error) => faults.push(String(error.error().stack)));
    await context.route(
      ({ hostname, protocol }) =>
        protocol.startsWith('http') && !['127.0.0.1', 'localhost'].includes(hostname),
      (route) => {
        faults.push(`Request to ${route.request().url()}`);
        return route.abort();
      },
    );
    await use(context);
    expect(faults).toEqual([]);
  },
});

/** Puts `data` in storage, without starting the app. */
export const seed = (page: Page, data) => seedEntries(page, storageEntries(data));

/** Opens the app on `data`, with the clock running from `now`. Pass `now: null` for the real clock. */
export async function openApp(page: Page, data?, { path = '/', now = NOW as number | null } = {}) {
  if (now !== null) await page.clock.install({ time: now });
  if (data) await seed(page, data);
  await page.goto(path);
}

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

/** A task of the lowest priority runs only once React has drawn all that it had queued. */
const settled = (page: Page) =>
  page.waitForFunction(() => scheduler.postTask(() => true, { priority: 'background' }));

/**
 * A screen changes a moment after the tap that asked for it. A click that found its control in that moment would
 * hold on to one of the same name on the screen that is leaving, which stays in the page, hidden.
 */
export async function tap(control: Locator) {
  await settled(control.page());
  await control.click();
  await settled(control.page());
}

export const press = (page: Page, name: string | RegExp) => tap(button(page, name));

export const openTab = (page: Page, name: string) => tap(page.getByRole('tab', { name, exact: true }));

/** Presses a button that opens the file picker, and picks `files`. */
export async function chooseFiles(page: Page, name: string, files) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, name)]);
  await chooser.setFiles(files);
}

/** Screens lower in the stack stay in the page, hidden. */
export const text = (page: Page, content: string | RegExp) =>
  page.getByText(content, { exact: true }).filter({ visible: true });

/** In both themes: axe finds nothing serious. */
export async function expectAccessible(page: Page) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    const { violations } = await new AxeBuilder({ page }).analyze();
    const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
    expect(
      serious.flatMap(({ id, nodes }) =>
        nodes.map(
          ({ html, failureSummary }) => `${colorScheme} ${id}: ${html.slice(0, 200)} ${failureSummary}`,
        ),
      ),
    ).toEqual([]);
  }
}
