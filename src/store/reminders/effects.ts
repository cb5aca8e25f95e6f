import { isAnyOf } from '@reduxjs/toolkit';
import { alertsOf, remindersThatRing } from '@/lib/reminders/schedule';
import { causeOf } from '@/lib/errors';
import { createTaskQueue } from '@/lib/taskQueue';
import { appShown, dataOpened, dataReplaced } from '../events';
import type { Effects } from '../types';
import { reconcileEnded, reconcileRequested } from './slice';

// Android keeps an alarm's old instant after a change of time zone, so each return renews them all.
const needsReconciling = isAnyOf(dataOpened, dataReplaced, appShown, reconcileRequested);

/** Keeps the system's weekly notifications in step with the list. */
export const reminderEffects: Effects = ({ listen, dispatch, getState, services: { reminders } }) => {
  const enqueue = createTaskQueue();
  let isQueued = false;

  async function reconcile(): Promise<void> {
    isQueued = false;
    const wanted = remindersThatRing(getState().data.reminders).flatMap(alertsOf);
    const problem = await reminders.scheduleOnly(wanted).then(() => null, causeOf);
    if (problem !== getState().reminders.problem) dispatch(reconcileEnded(problem));
  }

  listen({
    predicate: (action, next, previous) =>
      next.app.loaded !== 'nothing' &&
      (needsReconciling(action) ||
        next.data.reminders !== previous.data.reminders ||
        (previous.alerts.access !== null && next.alerts.access !== previous.alerts.access)),
    // One at a time, so that a slow call cannot undo a later one.
    effect: () => {
      if (!isQueued) void enqueue(reconcile);
      isQueued = true;
    },
  });

  listen({
    actionCreator: dataReplaced,
    effect: ({ payload }) => (payload.reason === 'reset' ? reminders.dismissDelivered() : undefined),
  });
};
