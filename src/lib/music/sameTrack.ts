import type { Track } from '@/types/music';
import { withTags } from './trackText';

/** Another copy of a song may differ in length by this much. */
const SAME_LENGTH_SEC = 2;

/** A track's id is the name of the file that it was first added with. */
export const isSameFile = (listed: Track, { id, fileUri }: Track): boolean =>
  listed.fileUri === fileUri || listed.id === id;

const isSameSong = (listed: Track, track: Track): boolean =>
  Math.abs(listed.durationSec - track.durationSec) <= SAME_LENGTH_SEC &&
  (listed.artist === undefined || listed.isRenamed || listed.artist === track.artist) &&
  (listed.title === track.title || (listed.isRenamed === true && listed.fileName === track.fileName));

/** The missing track that a new file stands in for, with that file. It keeps its id, place and typed name. */
export function relinked(missing: readonly Track[], track: Track): Track | undefined {
  const listed =
    missing.find((each) => isSameFile(each, track)) ?? missing.find((each) => isSameSong(each, track));
  return listed && withTags(listed, { ...track, id: listed.id });
}
