import { createSelector } from '@reduxjs/toolkit';
import { playableFrom, playOrder, type Queue } from '@/lib/music/queue';
import type { Track } from '@/types/music';
import type { RootState } from '../types';

export const selectTracks = ({ data }: RootState): Track[] => data.tracks;

export const selectQueue = createSelector(
  [selectTracks, ({ data }: RootState) => data.player.shuffle, ({ music }: RootState) => music.faults],
  (tracks, shuffle, faults): Queue => ({
    order: playOrder(tracks, shuffle),
    skipped: new Set(Object.keys(faults)),
  }),
);

/** What is playing, or would be on Play. Undefined when no track can be. */
export const selectCurrentTrack = createSelector(
  [selectQueue, ({ music, data }: RootState) => music.soloId ?? data.player.trackId],
  playableFrom,
);

export function selectPositionSec(state: RootState): number {
  const { trackId, positionSec } = state.data.player;
  return state.music.positionSec ?? (selectCurrentTrack(state)?.id === trackId ? positionSec : 0);
}
