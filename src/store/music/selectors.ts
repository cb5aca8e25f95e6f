import { createSelector } from '@reduxjs/toolkit';
import { playableFrom } from '@/lib/music/queue';
import { selectQueue, selectTrack } from '../library/selectors';
import type { RootState } from '../types';

/** What is playing, or would be on Play. Undefined when no track can be. */
export const selectCurrentTrack = createSelector(
  [
    selectQueue,
    ({ data }: RootState) => data.player.trackId,
    (state: RootState) => selectTrack(state, state.music.soloId),
  ],
  (queue, trackId, solo) => solo ?? playableFrom(queue, trackId),
);

export function selectPositionSec(state: RootState): number {
  const { trackId, positionSec } = state.data.player;
  return state.music.positionSec ?? (selectCurrentTrack(state)?.id === trackId ? positionSec : 0);
}
