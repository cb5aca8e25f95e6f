import { once } from 'node:events';
import { appendFileSync, cpSync } from 'node:fs';
import { newTrainee } from '@test/logbooks';
import { serveFolder } from '../scripts/static-server.mjs';
import { writeServiceWorker } from '../scripts/service-worker.mjs';
import { button, expect, openApp, openTab, press, test as base, text } from './support/app';
import { doWorkout } from './support/training';

/** Each test has its own copy of the site, which it can change or take down. */
const test = base.extend<{ site: any }>({
  site: async ({ browserName: _ }, use, { outputDir }) => {
    const folder = `${outputDir}/site`;
    cpSync('dist', folder, { recursive: true });
    const server = serveFolder(folder, 0);
    await once(server, 'listening');
    const stop = () => server.close().closeAllConnections();
    await use({ folder, stop, url: `http://127.0.0.1:${server.address().port}` });
    stop();
  },
  baseURL: ({ site }, use) => use(site.url),
});
test.use({ serviceWorkers: 'allow' });

async function install(page) {
  await openApp(page, newTrainee({ now: Date.now() }), { now: null });
  await page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 60_000 });
}

test('after one visit it can be installed, asks to keep its data, and works with the server gone', async ({
  page,
  site,
}) => {
  await page.addInitScript(() => {
    StorageManager.prototype.persist = async () => (window['askedToPersist'] = true);
  });
  await install(page);
  expect(await page.evaluate('window.askedToPersist')).toBe(true);
  const devtools = await page.context().newCDPSession(page);
  const { installabilityErrors } = await devtools.send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  expect(JSON.parse((await devtools.send('Page.getAppManifest')).data).display).toBe('standalone');

  site.stop();
  const failed = [];
  page.on('requestfailed', (request) => request.url().startsWith('http') && failed.push(request.url()));
  await page.goto('/plans');
  await openTab(page, 'Home');
  await doWorkout(page);
  await press(page, 'Done');
  for (const name of ['History', 'Music']) {
    await openTab(page, name);
    await expect(page.getByRole('heading', { level: 1, name })).toBeVisible();
  }
  expect(failed).toEqual([]);
});

test('a new version is offered while the app is open, and taken at the next visit otherwise', async ({
  page,
  site,
}) => {
  /** Publishes a version, and has the browser download it. */
  async function release(name) {
    appendFileSync(`${site.folder}/index.html`, `<p hidden id="${name}"></p>`);
    await writeServiceWorker(site.folder);
    const isWaiting = async () => {
      const registration = await navigator.serviceWorker.ready;
      await registration.update();
      return registration.waiting !== null;
    };
    await expect.poll(() => page.evaluate(isWaiting), { timeout: 60_000 }).toBe(true);
  }
  await install(page);
  await release('second');
  await expect(text(page, 'A new version is ready.')).toBeVisible();
  await expect(page.locator('#second')).not.toBeAttached();
  await press(page, 'Reload');
  await expect(page.locator('#second')).toBeAttached();
  await expect(button(page, 'Start')).toBeVisible();

  await page.goto('/icon-192.png');
  await release('third');
  await page.goto('/', { waitUntil: 'commit' });
  await expect(page.locator('#third')).toBeAttached();
  await expect(text(page, 'Week 1 · Day 1')).toBeVisible();
});
