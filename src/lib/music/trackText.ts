import { musicLimits, type Track } from '@/types/music';

/** A tag or file name as one line that fits a track's record, never cut inside an emoji. */
export const tidyTag = (text = ''): string =>
  text
    .normalize('NFC')
    .replace(/[\s\0-\x1f]+/g, ' ')
    .trim()
    .slice(0, musicLimits.textLength)
    .replace(/[\ud800-\udbff]$/, '');

export const titleFor = (tag: string | undefined, fileName: string): string =>
  tidyTag(tag) || tidyTag(fileName.replace(/\.[^.]*$/, '')) || tidyTag(fileName);

const folded = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();

const searchTexts = new WeakMap<Track, string>();

function searchText(track: Track): string {
  const text = searchTexts.get(track) ?? folded(`${track.title} ${track.artist ?? ''}`);
  searchTexts.set(track, text);
  return text;
}

/** Tracks whose title and artist hold every word, whatever the case and accents. */
export function searchTracks(tracks: Track[], query: string): Track[] {
  const words = folded(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return tracks;
  return tracks.filter((track) => words.every((word) => searchText(track).includes(word)));
}

export function sizeText(bytes: number): string {
  if (bytes < 999_500) return `${Math.ceil(bytes / 1e3)} kB`;
  return bytes < 999_950_000 ? `${(bytes / 1e6).toFixed(1)} MB` : `${(bytes / 1e9).toFixed(1)} GB`;
}
