import { causeOf } from '@/lib/errors';
import { dataOpened, dataReplaced } from '../events';
import type { Effects } from '../types';
import { revokeSignIn, unlinked } from './link';
import { unseenFailureSet } from './slice';

export const dropboxEffects: Effects = ({ listen, dispatch, services: { dropbox } }) => {
  /** A keychain that cannot be read may still hold the token. */
  const mayHaveSignIn = (): Promise<boolean> => dropbox.hasSignIn().catch(() => true);

  // The account's name outlives its token when a browser tab closes, or the data moves to a new phone.
  listen({
    actionCreator: dataOpened,
    effect: async ({ payload }) => {
      if (payload.cloudLink.connected && !(await mayHaveSignIn())) dispatch(unlinked());
    },
  });

  listen({
    actionCreator: dataReplaced,
    effect: async ({ payload }) => {
      if (payload.reason !== 'reset' || !(await mayHaveSignIn())) return;
      await dispatch(revokeSignIn()).catch((error) =>
        dispatch(unseenFailureSet({ title: 'Dropbox could not sign you out', message: causeOf(error) })),
      );
    },
  });
};
