import type { Page } from '@playwright/test';
import { newTrainee } from '@test/logbooks';
import { wav } from '@test/tunes';
import { button, chooseFiles, expect, openApp, tap } from './app';

export const file = (name: string, buffer: Buffer) => ({
  name,
  mimeType: 'application/octet-stream',
  buffer,
});

export const song = (title: string, seconds = 120) =>
  file(`${title}.wav`, wav({ title, artist: 'The Bars', seconds }));

/** An import goes by name, so these are numbered. */
export const inOrder = (...files) => files.map((each, at) => ({ ...each, name: `${at + 1} ${each.name}` }));

export async function addTracks(page: Page, files) {
  await chooseFiles(page, 'Add tracks', files);
  await expect(button(page, 'Close report')).toBeVisible();
}

/** Runs in the page. Audio elements are never in the document, so each is noted as it starts. */
function watchAudio() {
  const started = new Set<HTMLMediaElement>();
  const { play } = HTMLMediaElement.prototype;
  Object.assign(window, { started, cues: [], volumes: [] });
  HTMLMediaElement.prototype.play = function () {
    started.add(this);
    if (this.src.startsWith('blob:')) this.onvolumechange = () => (window as any).volumes.push(this.volume);
    else (window as any).cues.push(/(\w+)\.\w+\.wav/.exec(this.src)?.[1]);
    return play.call(this);
  };
}

export async function openMusic(
  page: Page,
  files = [] as any[],
  { data = newTrainee(), now = null as number | null } = {},
) {
  await page.addInitScript(watchAudio);
  await openApp(page, data, { path: '/music', now });
  if (files.length > 0) await addTracks(page, files);
}

/** The tracks that are sounding. */
export const sounding = (page: Page) =>
  page.evaluate(() =>
    [...(window as any).started]
      .filter((media) => !media.paused && !media.ended && !media.error && media.src.startsWith('blob:'))
      .map(({ currentTime, duration, volume }) => ({ currentTime, duration: Math.round(duration), volume })),
  );

export const heard = (page: Page, what: 'currentTime' | 'duration' | 'volume') =>
  expect.poll(async () => (await sounding(page))[0]?.[what], { intervals: [100] });

export const noted = (page: Page, what: 'cues' | 'volumes') => page.evaluate((what) => window[what], what);

export const currentTitle = (page: Page) =>
  page.getByRole('group', { name: 'Current track' }).getByTestId('Current title');

/** The position, volume, shuffle and repeat are on this screen. */
/** Waits for the player, since the bar that opens it has buttons of the same names. */
export async function openPlayer(page: Page) {
  await tap(button(page, /^Open player/));
  await slider(page, 'Position').waitFor();
}

export const slider = (page: Page, name: string) => page.getByRole('slider', { name });

export const row = (page: Page, title: string) =>
  page.getByRole('button', { name: new RegExp(`^${title} `) });

/** As drawn from the top, since a list that reuses rows keeps them in any order in the document. */
export const listedTitles = (page: Page) =>
  button(page, /^Options for /).evaluateAll((buttons) =>
    buttons
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map(({ ariaLabel }) => ariaLabel!.replace('Options for ', '')),
  );

export const storedFiles = (page: Page, { clear = false } = {}) =>
  page.evaluate(async (clear) => {
    const result = (request) =>
      new Promise<any>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await result(indexedDB.open('pull-up-coach-tracks'));
    const files = database.transaction('files', 'readwrite').objectStore('files');
    if (clear) files.clear();
    return result(files.count());
  }, clear);

/** A track's row while selecting. */
export const checkbox = (page: Page, title: string) =>
  page.getByRole('checkbox', { name: new RegExp(`^${title} `) });
