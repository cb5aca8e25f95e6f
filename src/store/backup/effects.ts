import { dataReplaced } from '../events';
import type { Effects } from '../types';

export const backupEffects: Effects = ({ listen, services }) => {
  listen({
    actionCreator: dataReplaced,
    effect: async ({ payload }) => {
      if (payload.reason === 'reset') await services.dropbox.forgetTokens();
    },
  });
};
