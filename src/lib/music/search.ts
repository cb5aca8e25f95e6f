import type { Track } from '@/types/music';

/** Letters that Unicode does not split into a plain letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ...{ ø: 'o', æ: 'ae', œ: 'oe', ß: 'ss', ł: 'l', đ: 'd', ð: 'd', þ: 'th', ħ: 'h', ı: 'i' },
  ς: 'σ',
};
const ACCENTS_AND_PUNCTUATION = /[\u0300-\u036f!-/:-@[-`{-~¡-¿\u2010-\u205e]/g;

const folded = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS_AND_PUNCTUATION, '')
    .replace(/[øæœßłđðþħıς]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);

const wordsOf = ({ title, artist = '', album = '' }: Track): string => `${title} ${artist} ${album}`;

const foldedLists = new WeakMap<readonly Track[], string[]>();

/** One text for each track, kept for as long as the list is unchanged. */
function foldedTexts(tracks: readonly Track[]): string[] {
  let texts = foldedLists.get(tracks);
  if (!texts) foldedLists.set(tracks, (texts = tracks.map((track) => folded(wordsOf(track)))));
  return texts;
}

/** Does the slow part of a first search ahead of it. */
export const prepareSearch = (tracks: readonly Track[]): void => void foldedTexts(tracks);

/** Tracks whose title, artist and album hold every word, whatever the case, accents and punctuation. */
export function searchTracks(tracks: Track[], query: string): Track[] {
  const typed = query.trim();
  if (typed === '') return tracks;
  // A band can be called "!!!".
  if (folded(typed).trim() === '') return tracks.filter((track) => wordsOf(track).includes(typed));
  const words = typed.split(/[\s/-]+/).map(folded);
  const texts = foldedTexts(tracks);
  const [first = ''] = words;
  // The first word alone rules out nearly every track.
  return tracks.filter(
    (_, at) => texts[at]?.includes(first) && words.every((word) => texts[at]?.includes(word)),
  );
}
