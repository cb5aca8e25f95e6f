/** Raise it, with a migration and a frozen fixture, whenever stored data changes shape. */
export const FORMAT_VERSION = 1;

/** Names the format version and the generation in use. A restore switches over by writing it. */
export const HEAD_KEY = 'pullup/head';

export const DATA_PREFIX = 'pullup/data/';
export const SET_ASIDE_PREFIX = 'pullup/set-aside/';

export const generationPrefix = (generation: number): string => `${DATA_PREFIX}${generation}/`;

export const headText = (generation: number): string =>
  JSON.stringify({ version: FORMAT_VERSION, generation });
