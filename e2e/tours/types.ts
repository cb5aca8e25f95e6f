import type { Page } from '@playwright/test';

/** Waits for `sign`, a word that shows the screen is up, and then inspects the page. */
type Look = (sign: string | RegExp) => Promise<void>;

export type Tours = Record<string, (page: Page, look: Look) => Promise<void>>;
