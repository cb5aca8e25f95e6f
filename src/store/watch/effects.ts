import { isAnyOf } from '@reduxjs/toolkit';
import { parseJson } from '@/lib/json';
import { briefingFrom } from '@/training/watch/briefing';
import { readReport } from '@/training/watch/merge';
import { causeOf } from '@/lib/errors';
import { messageLimits, PROTOCOL_VERSION } from '@/types/watchMessages';
import { loadHistory, saveData } from '../app/storage';
import { appShown, dataOpened } from '../events';
import type { Effects, RootState } from '../types';
import { pairingRead, watchDelivered, watchProblemSet, watchSyncAsked } from './slice';

const BRIEFED_PARTS = ['profile', 'plans', 'enrollments'] as const;

const mayNeedBriefing = (next: RootState, previous: RootState): boolean =>
  BRIEFED_PARTS.some((part) => next.data[part] !== previous.data[part]) ||
  (previous.app.saveError !== null && next.app.saveError === null);

export const watchEffects: Effects = ({ listen, dispatch, getState, services: { watch } }) => {
  /** The content of the latest briefing, or null if the watch may have missed it. */
  let briefed: string | null = null;
  let briefedAt = 0;

  function showFailure(error: unknown): void {
    briefed = null;
    dispatch(watchProblemSet(`Syncing failed: ${causeOf(error)}`));
  }

  /** The watch answers every briefing with a report, so a report alone must never cause a briefing. */
  async function brief(): Promise<void> {
    const content = briefingFrom(getState().data);
    const contentText = JSON.stringify(content);
    if (contentText === briefed) return;
    briefed = contentText;
    const sentAt = (briefedAt = Math.max(Date.now(), briefedAt + 1));

    // The watch forgets what a briefing confirms, so all of it must be stored first.
    const isStored = await dispatch(saveData());
    if (sentAt !== briefedAt) return;
    if (isStored) await watch.sendToWatch(JSON.stringify({ version: PROTOCOL_VERSION, sentAt, ...content }));
    else briefed = null;
  }

  async function receive(text: string): Promise<void> {
    dispatch(pairingRead('paired'));
    const { delivery, problem } = readReport(text.length > messageLimits.characters ? null : parseJson(text));
    dispatch(watchProblemSet(problem));
    if (!delivery || !(await dispatch(loadHistory()))) return;

    const { receivedIds } = getState().data.watchLink;
    const missedConfirmation = delivery.workouts.some(({ id }) => receivedIds.includes(id));
    if (missedConfirmation) briefed = null;
    dispatch(watchDelivered({ ...delivery, now: Date.now() }));
    await brief();
  }

  async function sync(): Promise<void> {
    const pairing = await watch.readPairing();
    dispatch(pairingRead(pairing));
    dispatch(watchProblemSet(null));
    if (pairing !== 'paired') return;
    briefed = null;
    for (const text of await watch.waitingReports()) await receive(text);
    await brief();
  }

  listen({
    actionCreator: dataOpened,
    effect: () =>
      watch.listenToWatch({
        onReport: (text) => void receive(text).catch(showFailure),
        onPairingChange: () => dispatch(watchSyncAsked()),
        onSendFailure: () => showFailure('the watch could not be sent your plan.'),
      }),
  });

  listen({
    matcher: isAnyOf(dataOpened, appShown, watchSyncAsked),
    effect: async () => {
      if (getState().app.loaded !== 'nothing') await sync().catch(showFailure);
    },
  });

  listen({
    predicate: (_action, next, previous) =>
      next.watch.pairing === 'paired' && mayNeedBriefing(next, previous),
    effect: () => brief().catch(showFailure),
  });
};
