import { lengthSecOf } from '@/lib/music/mixes';
import { countOf, groupDigits } from '@/lib/text';
import type { Track } from '@/types/music';

function lengthText(seconds: number): string {
  if (seconds < 59.5) return `${Math.round(seconds)} s`;
  const minutes = Math.round(seconds / 60);
  return minutes < 60 ? `${minutes} min` : `${groupDigits(Math.floor(minutes / 60))} h ${minutes % 60} min`;
}

/** "12 tracks · 42 min" */
export const countAndLength = (tracks: readonly Track[]): string =>
  tracks.length === 0
    ? 'No tracks yet'
    : `${countOf(tracks.length, 'track')} · ${lengthText(lengthSecOf(tracks))}`;

export const creditsOf = ({ artist, album }: Track): string => [artist, album].filter(Boolean).join(' · ');
