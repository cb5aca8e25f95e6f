import { once } from 'node:events';
import type { Page } from '@playwright/test';
import { DropboxStandIn } from '@test/dropboxStandIn';
import { serveFolder } from '../../scripts/static-server.mjs';
import { test as base } from './app';

/** Has the stand-in answer the page's requests to Dropbox, so that none leaves this machine. */
async function standInFor(page: Page) {
  const dropbox = new DropboxStandIn();
  await dropbox.start();
  await page.route('https://www.dropbox.com/**', (route) =>
    route.fulfill({
      contentType: 'text/html',
      body: `<script>location.replace(${JSON.stringify(dropbox.authorize(route.request().url()))})</script>`,
    }),
  );
  await page.route('https://*.dropboxapi.com/**', async (route) => {
    const request = route.request();
    const response = await fetch(dropbox.localUrl(request.url()), {
      method: request.method(),
      headers: request.headers(),
      body: request.postDataBuffer(),
    });
    await route.fulfill({ status: response.status, body: await response.text() });
  });
  return dropbox;
}

/** Opens the build that has an app key. */
export const test = base.extend<{ dropbox: DropboxStandIn }>({
  baseURL: async ({ browserName: _ }, use) => {
    const server = serveFolder('dist-dropbox', 0);
    await once(server, 'listening');
    await use(`http://127.0.0.1:${server.address().port}`);
    server.close().closeAllConnections();
  },
  // Automatic, so that no test of this build runs without the stand-in.
  dropbox: [
    async ({ page }, use) => {
      const dropbox = await standInFor(page);
      await use(dropbox);
      dropbox.stop();
    },
    { auto: true },
  ],
});
