import type { MaxEffortTrack, PlayerMemory } from '@/types/music';

interface Rotation {
  last: PlayerMemory['lastMaxEffort'];
  workoutId: string | undefined;
  isPlayable: (trackId: string) => boolean;
}

/** The first playable track after the last one heard. A workout keeps its track, also through an Undo. */
export function maxEffortInTurn(
  choices: readonly MaxEffortTrack[],
  { last, workoutId, isPlayable }: Rotation,
): MaxEffortTrack | undefined {
  const lastAt = choices.findIndex(({ trackId }) => trackId === last?.trackId);
  const from = lastAt >= 0 && last?.workoutId === workoutId ? lastAt : lastAt + 1;
  return [...choices.slice(from), ...choices.slice(0, from)].find(({ trackId }) => isPlayable(trackId));
}
