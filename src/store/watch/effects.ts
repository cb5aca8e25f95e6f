import { isAnyOf } from '@reduxjs/toolkit';
import { causeOf } from '@/lib/errors';
import { appShown, dataOpened } from '../events';
import type { Effects, RootState } from '../types';
import type { WatchExchange } from './exchange';
import { pairingRead, watchProblemSet, watchSyncAsked } from './slice';

const BRIEFED_PARTS = ['profile', 'plans', 'enrollments'] as const;

const mayNeedBriefing = (next: RootState, previous: RootState): boolean =>
  BRIEFED_PARTS.some((part) => next.data[part] !== previous.data[part]) ||
  (previous.app.saveError !== null && next.app.saveError === null);

export const watchEffects: Effects = (context) => {
  const {
    listen,
    dispatch,
    getState,
    services: { watch },
  } = context;
  let exchange: WatchExchange | undefined;

  function showFailure(error: unknown): void {
    exchange?.forgetBriefing();
    dispatch(watchProblemSet(`Syncing failed: ${causeOf(error)}`));
  }

  /** The protocol's code loads only once there is a watch. */
  const withExchange = (work: (exchange: WatchExchange) => Promise<void>): Promise<void> =>
    import('./exchange')
      .then(({ startExchange }) => work((exchange ??= startExchange(context))))
      .catch(showFailure);

  async function syncIfPaired(): Promise<void> {
    const pairing = await watch.readPairing();
    dispatch(pairingRead(pairing));
    if (pairing === 'paired') await withExchange(({ sync }) => sync());
    else dispatch(watchProblemSet(null));
  }

  listen({
    actionCreator: dataOpened,
    effect: () =>
      watch.listenToWatch({
        onReport: (text) => void withExchange(({ receive }) => receive(text)),
        onPairingChange: () => dispatch(watchSyncAsked()),
        onSendFailure: () => showFailure('the watch could not be sent your plan.'),
      }),
  });

  listen({
    matcher: isAnyOf(dataOpened, appShown, watchSyncAsked),
    effect: async () => {
      if (getState().app.loaded !== 'nothing') await syncIfPaired().catch(showFailure);
    },
  });

  listen({
    predicate: (_action, next, previous) =>
      next.watch.pairing === 'paired' && mayNeedBriefing(next, previous),
    effect: () => withExchange(({ brief }) => brief()),
  });
};
