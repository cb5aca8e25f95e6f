import { sum } from '../numbers';
import { musicLimits, type Mix, type Track } from '@/types/music';

const indexes = new WeakMap<readonly Track[], ReadonlyMap<string, Track>>();

/** Built once for each version of the list. */
export function tracksById(tracks: readonly Track[]): ReadonlyMap<string, Track> {
  const index = indexes.get(tracks) ?? new Map(tracks.map((track) => [track.id, track]));
  indexes.set(tracks, index);
  return index;
}

/** A mix's tracks in its own order, or all tracks if there is no mix. */
export function tracksOfMix(tracks: Track[], mix: Mix | undefined): Track[] {
  if (!mix) return tracks;
  const byId = tracksById(tracks);
  return [...new Set(mix.trackIds)].flatMap((id) => byId.get(id) ?? []);
}

export const lengthSecOf = (tracks: readonly Track[]): number =>
  sum(tracks.map(({ durationSec }) => durationSec));

/** Tracks that the mix has already keep their places. */
export const withTracks = (mix: Mix, ids: readonly string[]): Mix => ({
  ...mix,
  trackIds: [...new Set([...mix.trackIds, ...ids])],
});

/** The same object if it holds none of them, so that it is not written again. */
export function withoutTracks(mix: Mix, ids: ReadonlySet<string>): Mix {
  const trackIds = mix.trackIds.filter((id) => !ids.has(id));
  return trackIds.length === mix.trackIds.length ? mix : { ...mix, trackIds };
}

/** An Undo can bring back a removed track's id, and a restored list can be longer than a mix may be. */
export const withListedOnly = (mix: Mix, tracks: readonly Track[]): Mix => ({
  ...mix,
  trackIds: mix.trackIds.filter((id) => tracksById(tracks).has(id)).slice(0, musicLimits.tracks),
});

export function withTrackMoved(mix: Mix, id: string, to: number): Mix {
  if (!mix.trackIds.includes(id)) return mix;
  const trackIds = mix.trackIds.filter((each) => each !== id);
  trackIds.splice(Math.max(0, to), 0, id);
  return { ...mix, trackIds };
}

/** Each mix has a key of its own in storage, so ids give the list an order that a relaunch keeps. */
export const sortMixes = (mixes: readonly Mix[]): Mix[] => [...mixes].sort((a, b) => (a.id < b.id ? -1 : 1));
