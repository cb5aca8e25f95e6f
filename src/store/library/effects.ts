import { dataReplaced } from '../events';
import type { Effects } from '../types';
import { deleteAllMusic, surveyFiles } from './files';

export const libraryEffects: Effects = ({ listen, dispatch }) => {
  listen({
    actionCreator: dataReplaced,
    effect: ({ payload }) => dispatch(payload.reason === 'reset' ? deleteAllMusic() : surveyFiles()),
  });
};
