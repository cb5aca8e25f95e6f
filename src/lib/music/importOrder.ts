import type { Track } from '@/types/music';
import { compareNaturally } from './naturalOrder';

interface FilePlace {
  folder: string;
  name: string;
}

type Tagged = FilePlace & { track: Pick<Track, 'album' | 'discNumber' | 'trackNumber'> };

export const comparePlaces = (a: FilePlace, b: FilePlace): number =>
  compareNaturally(a.folder, b.folder) || compareNaturally(a.name, b.name);

/**
 * Folder by folder: albums by name, each in disc and track order, then the other files by name.
 * A lone track of an album counts among the others, so that a numbered folder of singles keeps its order.
 */
export function inAlbumOrder<File extends Tagged>(files: readonly File[]): File[] {
  const keyOf = ({ folder, track }: Tagged): string => `${folder}\0${track.album ?? ''}`;
  const sizes = new Map<string, number>();
  for (const file of files) sizes.set(keyOf(file), (sizes.get(keyOf(file)) ?? 0) + 1);
  const albumOf = (file: Tagged): string => (sizes.get(keyOf(file)) === 1 ? '' : (file.track.album ?? ''));

  function compareInFolder(a: Tagged, b: Tagged): number {
    if (!albumOf(a) || !albumOf(b)) return Number(!albumOf(a)) - Number(!albumOf(b));
    const LAST = Number.MAX_SAFE_INTEGER;
    return (
      compareNaturally(albumOf(a), albumOf(b)) ||
      (a.track.discNumber ?? 1) - (b.track.discNumber ?? 1) ||
      (a.track.trackNumber ?? LAST) - (b.track.trackNumber ?? LAST)
    );
  }
  return [...files].sort(
    (a, b) =>
      compareNaturally(a.folder, b.folder) || compareInFolder(a, b) || compareNaturally(a.name, b.name),
  );
}
