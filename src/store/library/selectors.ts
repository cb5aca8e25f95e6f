import { createSelector } from '@reduxjs/toolkit';
import { levellingOf, volumeFactor } from '@/lib/music/loudness';
import { maxEffortInTurn } from '@/lib/music/maxEffort';
import { tracksById, tracksOfMix } from '@/lib/music/mixes';
import { playOrder, type Queue } from '@/lib/music/queue';
import type { MaxEffortTrack, Mix, Track, TrackFault } from '@/types/music';
import type { RootState } from '../types';

export const selectTracks = ({ data }: RootState): Track[] => data.tracks;
export const selectMixes = ({ data }: RootState): Mix[] => data.mixes;
export const selectFaults = ({ library }: RootState): Record<string, TrackFault> => library.faults;

export const selectTrack = ({ data }: RootState, id: string | null | undefined): Track | undefined =>
  id ? tracksById(data.tracks).get(id) : undefined;

export const selectMix = ({ data }: RootState, id: string | null | undefined): Mix | undefined =>
  data.mixes.find((mix) => mix.id === id);

/** A mix's tracks in its own order, or all tracks if there is no such mix. */
export const selectTracksOfMix = createSelector([selectTracks, selectMix], tracksOfMix);

/** The mix that plays. Undefined when all tracks do, as they also do while the chosen mix is empty. */
export function selectPlayingMix(state: RootState): Mix | undefined {
  const mix = selectMix(state, state.data.player.mixId);
  return mix?.trackIds.some((id) => selectTrack(state, id)) ? mix : undefined;
}

/** The lap that the player is in. It is the same object until its order or its faults change. */
export const selectQueue = createSelector(
  [selectTracks, selectPlayingMix, ({ data }: RootState) => data.player.shuffle, selectFaults],
  (tracks, mix, shuffle, faults): Queue => ({
    order: playOrder(tracksOfMix(tracks, mix), shuffle),
    skipped: new Set(Object.keys(faults)),
    shuffle,
  }),
);

const selectLevelling = createSelector(
  [selectTracks, ({ data }: RootState) => data.soundSettings.evenLoudness],
  (tracks, isOn) => (isOn ? levellingOf(tracks) : null),
);

/** What even loudness multiplies a track's volume by. */
export const selectTrackVolumeFactor = (state: RootState, id: string | null | undefined): number =>
  volumeFactor(selectLevelling(state), selectTrack(state, id)?.gainDb);

/** What to multiply a cue's volume by while it sounds over this app's music, to keep its level against it. */
export const selectCueVolumeFactor = (state: RootState): number => volumeFactor(selectLevelling(state));

/** The max-effort track of the workout under way, or else of the next. */
export const selectMaxEffortInTurn = (state: RootState): MaxEffortTrack | undefined =>
  maxEffortInTurn(state.data.soundSettings.maxEffortTracks, {
    last: state.data.player.lastMaxEffort,
    workoutId: state.data.liveWorkout?.id,
    isPlayable: (id) => selectTrack(state, id) !== undefined && !state.library.faults[id],
  });
