import { sortMixes, withListedOnly, withoutTracks, withTrackMoved, withTracks } from '@/lib/music/mixes';
import { arrangeTracks, placeTrack } from '@/lib/music/trackOrder';
import { tidyTag, withTags } from '@/lib/music/trackText';
import { replaceById, withoutId } from '@/lib/records';
import { musicLimits, type MaxEffortTrack, type Mix, type PlayerMemory, type Track } from '@/types/music';
import type { StoredData } from '@/types/storedData';
import { defineRules } from '../defineRules';

type Change = Partial<StoredData>;

/** What a stored file's tags say, for the track that has that file. */
export type RereadTags = Partial<Track> & Pick<Track, 'fileUri'>;

const withTrack = (tracks: Track[], track: Track): Track[] =>
  tracks.some(({ id }) => id === track.id) ? replaceById(tracks, track) : placeTrack(tracks, track);

function changeTrack({ tracks }: StoredData, id: string, change: Partial<Track>): Change {
  const track = tracks.find((each) => each.id === id);
  return track ? { tracks: replaceById(tracks, { ...track, ...change }) } : {};
}

function changeMix({ mixes }: StoredData, id: string, change: (mix: Mix) => Mix): Change {
  const mix = mixes.find((each) => each.id === id);
  return mix ? { mixes: replaceById(mixes, change(mix)) } : {};
}

function withoutMaxEffort({ soundSettings }: StoredData, ids: ReadonlySet<string>): Change {
  const maxEffortTracks = soundSettings.maxEffortTracks.filter(({ trackId }) => !ids.has(trackId));
  const isSame = maxEffortTracks.length === soundSettings.maxEffortTracks.length;
  return isSame ? {} : { soundSettings: { ...soundSettings, maxEffortTracks } };
}

/** A start point leaves at least a second of its track to play. */
const withinTrack = (startSec: number, durationSec: number): number =>
  Math.max(0, Math.min(startSec, Math.floor(durationSec) - 1));

function chooseMaxEffort(
  { tracks, soundSettings }: StoredData,
  { trackId, startSec }: MaxEffortTrack,
): Change {
  const track = tracks.find(({ id }) => id === trackId);
  if (!track) return {};
  const maxEffortTracks = [...soundSettings.maxEffortTracks];
  const at = maxEffortTracks.findIndex((each) => each.trackId === trackId);
  maxEffortTracks[at < 0 ? maxEffortTracks.length : at] = {
    trackId,
    startSec: withinTrack(startSec, track.durationSec),
  };
  if (maxEffortTracks.length > musicLimits.maxEffortTracks) return {};
  return { soundSettings: { ...soundSettings, maxEffortTracks } };
}

export const libraryRules = defineRules('library', {
  /** A track that is already listed keeps its place. */
  tracksStored: ({ tracks }, stored: Track[]) => ({ tracks: stored.reduce(withTrack, tracks) }),
  tracksArranged: ({ tracks }, ids: string[]) =>
    ids.length > 1 ? { tracks: arrangeTracks(tracks, ids) } : {},
  tagsReread: ({ tracks }, found: RereadTags[]) => {
    const byFile = new Map(found.map((tags) => [tags.fileUri, tags]));
    return {
      tracks: tracks.map((track) =>
        byFile.has(track.fileUri) ? withTags(track, byFile.get(track.fileUri)) : track,
      ),
    };
  },
  /** Within one mix, or else in the list of all tracks. */
  trackMoved: (data, { id, to, mixId }: { id: string; to: number; mixId?: string | null }) => {
    if (mixId) return changeMix(data, mixId, (mix) => withTrackMoved(mix, id, to));
    const track = data.tracks.find((each) => each.id === id);
    return track ? { tracks: placeTrack(data.tracks, track, to) } : {};
  },
  trackRenamed: (data, { id, title, artist }: { id: string; title: string; artist: string }) =>
    changeTrack(data, id, { title: tidyTag(title), artist: tidyTag(artist) || undefined, isRenamed: true }),
  /** Playback found the track's real end. A length within a second of the listed one changes nothing. */
  trackLengthCorrected: (data, { id, durationSec }: { id: string; durationSec: number }) => {
    const listedSec = data.tracks.find((each) => each.id === id)?.durationSec ?? durationSec;
    if (!(durationSec > 0 && durationSec < Infinity) || Math.abs(durationSec - listedSec) < 1) return {};
    const change = changeTrack(data, id, { durationSec });
    const maxEffort = data.soundSettings.maxEffortTracks.find(({ trackId }) => trackId === id);
    return { ...change, ...(maxEffort && chooseMaxEffort({ ...data, ...change }, maxEffort)) };
  },
  tracksRemoved: (data, ids: string[]) => {
    const gone = new Set(ids);
    return {
      tracks: data.tracks.filter(({ id }) => !gone.has(id)),
      mixes: data.mixes.map((mix) => withoutTracks(mix, gone)),
      ...withoutMaxEffort(data, gone),
    };
  },

  /** Makes a mix, or replaces the one with its id. */
  mixSaved: ({ mixes, tracks }, saved: Mix) => {
    const mix = withListedOnly(saved, tracks);
    if (mixes.some(({ id }) => id === mix.id)) return { mixes: replaceById(mixes, mix) };
    return mixes.length < musicLimits.mixes ? { mixes: sortMixes([...mixes, mix]) } : {};
  },
  mixDeleted: ({ mixes, player }, id: string) => ({
    mixes: withoutId(mixes, id),
    player: player.mixId === id ? { ...player, mixId: null } : player,
  }),
  /** Null chooses all tracks. */
  mixChosen: ({ player }, mixId: string | null) =>
    player.mixId === mixId ? {} : { player: { ...player, mixId } },
  addedToMix: (data, { mixId, trackIds }: { mixId: string; trackIds: string[] }) =>
    changeMix(data, mixId, (mix) => withListedOnly(withTracks(mix, trackIds), data.tracks)),
  removedFromMix: (data, { mixId, trackIds }: { mixId: string; trackIds: string[] }) =>
    changeMix(data, mixId, (mix) => withoutTracks(mix, new Set(trackIds))),

  /** Adds a max-effort track, or moves the start point of one. */
  maxEffortChosen: chooseMaxEffort,
  maxEffortDropped: (data, trackId: string) => withoutMaxEffort(data, new Set([trackId])),
  /** Gives the next workout the next max-effort track. */
  maxEffortPlayed: ({ player }, lastMaxEffort: NonNullable<PlayerMemory['lastMaxEffort']>) => ({
    player: { ...player, lastMaxEffort },
  }),
});

export const {
  tracksStored,
  tracksArranged,
  tagsReread,
  trackMoved,
  trackRenamed,
  trackLengthCorrected,
  tracksRemoved,
  mixSaved,
  mixDeleted,
  mixChosen,
  addedToMix,
  removedFromMix,
  maxEffortChosen,
  maxEffortDropped,
  maxEffortPlayed,
} = libraryRules.actions;
