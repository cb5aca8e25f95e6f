import { dataReplaced, historyLoaded } from '../events';
import type { Effects } from '../types';
import { deleteAllMusic, surveyFiles } from './files';
import { rereadOldTags } from './rereadTags';

export const libraryEffects: Effects = ({ listen, dispatch }) => {
  // A failure is not reported: the tracks still play, and the next launch tries again.
  const rereadQuietly = (): void => void Promise.allSettled([dispatch(rereadOldTags())]);

  listen({ actionCreator: historyLoaded, effect: rereadQuietly });
  listen({
    actionCreator: dataReplaced,
    effect: async ({ payload }) => {
      await dispatch(payload.reason === 'reset' ? deleteAllMusic() : surveyFiles());
      rereadQuietly();
    },
  });
};
