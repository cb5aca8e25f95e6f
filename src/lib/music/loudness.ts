import type { Track } from '@/types/music';

/** The most that a typical track is cut, so that one very quiet track cannot sink the whole library. */
const HEADROOM_DB = 9;

/** A player's volume stops at 1, so evening out can only cut the louder tracks down to the quieter. */
interface Levelling {
  /** The gain of a track that plays at full volume. */
  fullVolumeDb: number;
  /** The median gain, which stands in for a track that has no tag. */
  typicalDb: number;
}

/** Null if no track has a loudness tag. */
export function levellingOf(tracks: readonly Track[]): Levelling | null {
  const gains = tracks.flatMap(({ gainDb }) => gainDb ?? []).sort((a, b) => a - b);
  const middle = (gains.length - 1) / 2;
  const [below, above, highest] = [gains[Math.floor(middle)], gains[Math.ceil(middle)], gains.at(-1)];
  if (below === undefined || above === undefined || highest === undefined) return null;
  const typicalDb = (below + above) / 2;
  return { typicalDb, fullVolumeDb: Math.min(highest, typicalDb + HEADROOM_DB) };
}

/** What to multiply the volume by, up to 1. Without a gain it is the typical cut, which cues take too. */
export function volumeFactor(levelling: Levelling | null, gainDb?: number | null): number {
  if (!levelling) return 1;
  return Math.min(1, 10 ** (((gainDb ?? levelling.typicalDb) - levelling.fullVolumeDb) / 20));
}
