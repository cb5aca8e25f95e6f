import { dataReplaced, historyLoaded } from '../events';
import type { Effects } from '../types';

/** On Android another app may read a shared image long after the sheet closes, so copies go at launch and on reset. */
export const shareEffects: Effects = ({ listen, services: { files } }) => {
  listen({
    predicate: (action) =>
      historyLoaded.match(action) || (dataReplaced.match(action) && action.payload.reason === 'reset'),
    effect: () => files.clearCachedCopies(),
  });
};
