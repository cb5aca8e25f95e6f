/** The format of storage and of backups. Raise it with each entry in `migrations/index.ts`. */
export const FORMAT_VERSION = 2;

/** Names the format and the generation in use. A restore or a migration switches over by writing it. */
export const HEAD_KEY = 'pullup/head';

export const DATA_PREFIX = 'pullup/data/';
export const SET_ASIDE_PREFIX = 'pullup/set-aside/';
export const RESERVE_KEY = 'pullup/reserve';

/** Repeats a generation's format, in case the head is lost. Format 1 did not write it. */
export const FORMAT_SLOT = 'format';
export const JOURNAL_SLOT = 'journal';

export const generationPrefix = (generation: number): string => `${DATA_PREFIX}${generation}/`;

export const generationOf = (key: string): number => parseInt(key.slice(DATA_PREFIX.length), 10);

export const headText = (generation: number, version = FORMAT_VERSION, kept: object[] = []): string =>
  JSON.stringify({ version, generation, kept });
