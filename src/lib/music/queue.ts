import type { Shuffle, Track } from '@/types/music';
import { seededHashOf } from '../hash';

/** How many tracks the system's player holds, so that it goes on without JavaScript. */
export const QUEUE_WINDOW = { behind: 5, ahead: 30 };

/** Each track once. Adding or removing one leaves the others' shuffled order as it was. */
export function playOrder(tracks: readonly Track[], shuffle: Shuffle | null): readonly Track[] {
  if (!shuffle) return tracks;
  return tracks
    .map((track) => ({
      track,
      key: track.id === shuffle.firstId ? -1 : seededHashOf(track.id, shuffle.seed),
    }))
    .sort((a, b) => a.key - b.key)
    .map(({ track }) => track);
}

/** One lap through the tracks. */
export interface Queue {
  order: readonly Track[];
  /** Tracks that keep their place but cannot be played. */
  skipped: ReadonlySet<string>;
  /** What gave this lap its order. Without it, every lap is the same. */
  shuffle?: Shuffle | null;
}

/** A track to come, with the shuffle of its lap, which the player must remember once it gets there. */
export interface QueuedTrack {
  track: Track;
  shuffle: Shuffle | null;
}

interface Walk {
  direction: 1 | -1;
  count: number;
  wraps: boolean;
}

const playableOf = ({ skipped }: Queue, tracks: readonly Track[]): Track[] =>
  tracks.filter(({ id }) => !skipped.has(id));

/** Under shuffle it opens with neither end of this lap, so no track comes twice in a row, nor any order. */
export function nextLap(queue: Queue): Queue {
  const heard = playableOf(queue, queue.order);
  if (!queue.shuffle || heard.length < 3) return queue;
  const seed = seededHashOf('lap', queue.shuffle.seed);
  const [first] = playOrder(heard.slice(1, -1), { seed, firstId: null });
  const shuffle = { seed: seededHashOf('order', seed), firstId: first?.id ?? null };
  return { ...queue, shuffle, order: playOrder(queue.order, shuffle) };
}

/** The playable tracks after one, on into later laps if it wraps. An unlisted id stands before the first. */
export function queuedAfter(
  queue: Queue,
  id: string | null,
  { count, wraps }: Omit<Walk, 'direction'>,
): QueuedTrack[] {
  const queued = (lap: Queue, from: number): QueuedTrack[] =>
    playableOf(lap, lap.order.slice(from))
      .slice(0, count)
      .map((track) => ({ track, shuffle: lap.shuffle ?? null }));
  const coming = queued(queue, queue.order.findIndex((track) => track.id === id) + 1);
  for (let lap = queue; wraps && coming.length < count;) {
    lap = nextLap(lap);
    const more = queued(lap, 0);
    if (more.length === 0) break;
    coming.push(...more);
  }
  return coming.slice(0, count);
}

/** The playable tracks that follow or precede one. Going back never leaves the lap. */
export function tracksFrom(queue: Queue, id: string | null, walk: Walk): Track[] {
  if (walk.direction === 1) return queuedAfter(queue, id, walk).map(({ track }) => track);
  const isListed = queue.order.some((track) => track.id === id);
  if (!isListed && !walk.wraps) return [];
  const backwards = { order: [...queue.order].reverse(), skipped: queue.skipped };
  return tracksFrom(backwards, id, { ...walk, direction: 1 });
}

/** The track itself if it can be played, or else the next in its lap that can. */
export function playableFrom({ order, skipped }: Queue, id: string | null): Track | undefined {
  const track = order.find((each) => each.id === id && !skipped.has(id));
  return track ?? tracksFrom({ order, skipped }, id, { direction: 1, count: 1, wraps: true })[0];
}
