import type { Track } from '@/types/music';
import { seededHashOf } from '../hash';
import { tracksById } from './mixes';

const PAGES = 16;

/** Unranked tracks share a page, since nothing else would keep their order. */
export const pageOfTrack = ({ id, rank }: Track): string =>
  rank === undefined ? 'unranked' : String(seededHashOf(id) % PAGES);

const rankOf = ({ rank }: Track): number => rank ?? Number.MIN_SAFE_INTEGER;

export const sortByRank = (tracks: readonly Track[]): Track[] =>
  [...tracks].sort((a, b) => rankOf(a) - rankOf(b));

/** Puts a track at `index`, between its neighbours' ranks. All are renumbered only if no rank fits there. */
export function placeTrack(tracks: readonly Track[], track: Track, index = tracks.length): Track[] {
  const others = tracks.filter(({ id }) => id !== track.id);
  const [before, after] = [others.slice(0, Math.max(0, index)), others.slice(Math.max(0, index))];
  const [previous, next] = [before.at(-1), after[0]];
  const low = previous?.rank ?? (next?.rank ?? 1) - 2;
  const high = next ? rankOf(next) : low + 2;
  const rank = (low + high) / 2;
  return low < rank && rank < high
    ? [...before, { ...track, rank }, ...after]
    : [...before, track, ...after].map((each, place) => ({ ...each, rank: place }));
}

/** Gives these tracks this order, in the places that they hold between them. All others stay as they are. */
export function arrangeTracks(tracks: readonly Track[], ids: readonly string[]): Track[] {
  const byId = tracksById(tracks);
  const arranged = [...new Set(ids)].flatMap((id) => byId.get(id) ?? []);
  const moving = new Set(arranged);
  let next = 0;
  return tracks.map((holder) => {
    const track = (moving.has(holder) && arranged[next++]) || holder;
    return track === holder ? track : { ...track, rank: holder.rank };
  });
}
