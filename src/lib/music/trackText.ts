import { musicLimits, type Track } from '@/types/music';

/** A tag or file name as one line that fits a track's record, never cut inside an emoji. */
export const tidyTag = (text = '', maxLength = musicLimits.textLength): string =>
  text
    .normalize('NFC')
    .replace(/[\s\0-\x1f\x7f-\x9f]+/g, ' ')
    .trim()
    .slice(0, maxLength)
    .replace(/[\ud800-\udbff]$/, '')
    .trimEnd();

export const stemOf = (fileName: string): string => fileName.replace(/\.[^.]*$/, '');

export const titleFor = (tag: string | undefined, fileName: string): string =>
  tidyTag(tag) || tidyTag(stemOf(fileName)) || tidyTag(fileName);

/** Tags replace what a track has, apart from a name that the trainee typed. */
export function withTags(track: Track, tags: Partial<Track> = {}): Track {
  const { title, artist, isRenamed } = track;
  return { ...track, ...tags, ...(isRenamed && { title, artist }) };
}

export function sizeText(bytes: number): string {
  if (bytes < 999_500) return `${Math.ceil(bytes / 1e3)} kB`;
  return bytes < 999_950_000 ? `${(bytes / 1e6).toFixed(1)} MB` : `${(bytes / 1e9).toFixed(1)} GB`;
}
