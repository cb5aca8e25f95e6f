import type { PlayerMemory, Track } from '@/types/music';
import { hashOf } from './trackOrder';

/** How many tracks the system's player holds, so that it goes on without JavaScript. */
export const QUEUE_WINDOW = { behind: 5, ahead: 30 };

/** Each track once. Adding or removing one leaves the others' shuffled order as it was. */
export function playOrder(tracks: readonly Track[], shuffle: PlayerMemory['shuffle']): readonly Track[] {
  if (!shuffle) return tracks;
  return tracks
    .map((track) => ({ track, key: track.id === shuffle.firstId ? -1 : hashOf(track.id, shuffle.seed) }))
    .sort((a, b) => a.key - b.key)
    .map(({ track }) => track);
}

export interface Queue {
  order: readonly Track[];
  /** Tracks that keep their place but cannot be played. */
  skipped: ReadonlySet<string>;
}

interface Walk {
  direction: 1 | -1;
  count: number;
  wraps: boolean;
}

/** The playable tracks that follow or precede one. An id that is not listed stands before the first. */
export function tracksFrom({ order, skipped }: Queue, id: string | null, walk: Walk): Track[] {
  const at = order.findIndex((track) => track.id === id);
  const [before, after] = [order.slice(0, Math.max(at, 0)), order.slice(at + 1)];
  const [near, far] = walk.direction === 1 ? [after, before] : [before.reverse(), after.reverse()];
  const playable = (tracks: Track[]): Track[] => tracks.filter((track) => !skipped.has(track.id));
  if (!walk.wraps) return playable(near).slice(0, walk.count);
  const lap = playable([...near, ...far, ...(at < 0 ? [] : order.slice(at, at + 1))]);
  return Array.from({ length: walk.count }, (_, step) => lap[step % lap.length] ?? []).flat();
}

/** The track itself if it can be played, or else the next that can. */
export function playableFrom(queue: Queue, id: string | null): Track | undefined {
  const track = queue.order.find((each) => each.id === id && !queue.skipped.has(id));
  return track ?? tracksFrom(queue, id, { direction: 1, count: 1, wraps: true })[0];
}
