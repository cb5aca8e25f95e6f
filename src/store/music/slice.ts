import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { placeTrack } from '@/lib/music/trackOrder';
import { replaceById } from '@/lib/records';
import type { PlayerMemory, SoundSettings, Track } from '@/types/music';
import { defineRules } from '../defineRules';
import { dataReplaced } from '../events';

export const musicRules = defineRules('music', {
  /** A track that is already listed keeps its place. */
  trackStored: ({ tracks }, track: Track) => ({
    tracks: tracks.some(({ id }) => id === track.id) ? replaceById(tracks, track) : placeTrack(tracks, track),
  }),
  trackMoved: ({ tracks }, { id, to }: { id: string; to: number }) => {
    const track = tracks.find((each) => each.id === id);
    return track ? { tracks: placeTrack(tracks, track, to) } : {};
  },
  tracksRemoved: ({ tracks, soundSettings }, ids: string[]) => {
    const gone = new Set<string | undefined>(ids);
    return {
      tracks: tracks.filter(({ id }) => !gone.has(id)),
      ...(gone.has(soundSettings.maxEffort?.trackId) && {
        soundSettings: { ...soundSettings, maxEffort: null },
      }),
    };
  },
  playerChanged: ({ player }, change: Partial<PlayerMemory>) => ({ player: { ...player, ...change } }),
  soundSettingsChanged: ({ soundSettings }, change: Partial<SoundSettings>) => ({
    soundSettings: { ...soundSettings, ...change },
  }),
});

export const { trackStored, trackMoved, tracksRemoved, playerChanged, soundSettingsChanged } =
  musicRules.actions;

export interface ImportReport {
  total: number;
  added: number;
  relinked: number;
  alreadyListed: number;
  refused: { name: string; cause: string }[];
}

interface FolderSurvey {
  usedBytes: number;
  /** Files that no track names, as after a restore. */
  unlisted: { count: number; bytes: number };
}

interface MusicStatus {
  isPlaying: boolean;
  /** Whole seconds into the track being heard. Null until it plays, when the stored position holds. */
  positionSec: number | null;
  /** The track on the second player, while the queue waits. */
  soloId: string | null;
  isUnderCue: boolean;
  isFadingOut: boolean;
  faults: Record<string, 'missing' | 'unplayable'>;
  folder: FolderSurvey | null;
  importing: { done: number; total: number; name: string; isStopping?: boolean } | null;
  importReport: ImportReport | null;
  problem: string | null;
}

const initialState: MusicStatus = {
  isPlaying: false,
  positionSec: null,
  soloId: null,
  isUnderCue: false,
  isFadingOut: false,
  faults: {},
  folder: null,
  importing: null,
  importReport: null,
  problem: null,
};

export const musicSlice = createSlice({
  name: 'music',
  initialState,
  reducers: {
    musicChanged: (music, { payload }: PayloadAction<Partial<MusicStatus>>) =>
      void Object.assign(music, payload),
    trackFaulted: (music, { payload }: PayloadAction<string>) => void (music.faults[payload] = 'unplayable'),
    importStopped: ({ importing }) => void (importing && (importing.isStopping = true)),
  },
  extraReducers: (builder) =>
    builder
      .addCase(trackStored, (music, { payload }) => void delete music.faults[payload.id])
      .addCase(dataReplaced, () => initialState),
});

export const { musicChanged, trackFaulted, importStopped } = musicSlice.actions;
