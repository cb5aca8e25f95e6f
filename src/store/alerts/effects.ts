import { isAnyOf } from '@reduxjs/toolkit';
import { createTaskQueue } from '@/lib/taskQueue';
import type { RestAlerts, RestButtonPress } from '@/services/alerts/types';
import { upcomingSet } from '@/training/liveWorkout';
import { setTitle } from '@/training/wording';
import { openData, saveData } from '../app/storage';
import { appShown, dataOpened } from '../events';
import { lockSettled, selectMayHavePasscode } from '../lock/selectors';
import type { Effects, RootState } from '../types';
import { restShifted, setLogged } from '../workout/rules';
import { checkAlertAccess } from './access';
import { schedulingEnded } from './slice';

function wantedAlerts(state: RootState): RestAlerts | null {
  const { liveWorkout: workout, soundSettings } = state.data;
  const next = workout && upcomingSet(workout);
  if (!workout?.rest || !next || state.app.isTabReplaced) return null;
  const offered = next.isMaxEffort ? 'more' : 'moreAndLog';
  return {
    workoutId: workout.id,
    endsAt: workout.rest.endsAt,
    nextSet: setTitle(next, workout.day.sets.length),
    ringAtEnd: !workout.rest.announced,
    sound: soundSettings.sound,
    vibration: soundSettings.vibration,
    // Buttons on the lock screen would get around the passcode.
    buttons: selectMayHavePasscode(state) ? 'none' : offered,
  };
}

/** Access is part of it, since a grant must schedule the alert again. */
const fingerprint = (state: RootState): string => JSON.stringify([wantedAlerts(state), state.alerts.access]);

/** Keeps the system's rest notifications in step with the live workout. */
export const alertEffects: Effects = ({ listen, dispatch, getState, services: { alerts } }) => {
  const enqueue = createTaskQueue();

  async function schedule(): Promise<void> {
    const wanted = wantedAlerts(getState());
    const [{ status }] = await Promise.allSettled([
      wanted ? alerts.showRestAlerts(wanted) : alerts.clearRestAlerts(),
    ]);
    const hasFailed = status === 'rejected';
    if (hasFailed !== getState().alerts.hasFailed) dispatch(schedulingEnded({ hasFailed }));
  }

  async function applyPress({ button, workoutId, endsAt }: RestButtonPress): Promise<void> {
    await Promise.all([dispatch(openData()), dispatch(lockSettled())]);
    const workout = getState().data.liveWorkout;
    const next = workout && upcomingSet(workout);
    // Either button ends this rest, so a second delivery finds nothing to do.
    if (
      !next ||
      workout.id !== workoutId ||
      workout.rest?.endsAt !== endsAt ||
      selectMayHavePasscode(getState())
    )
      return;
    const now = Date.now();
    if (button === 'more') dispatch(restShifted({ seconds: 30, now }));
    else if (!next.isMaxEffort) dispatch(setLogged({ index: next.index, reps: next.targetReps, now }));
    await dispatch(saveData());
    // The system may suspend the app as soon as this returns, so the new alert must be set by then.
    await enqueue(() => undefined);
  }

  alerts.showWhileOpen();
  void alerts.onRestButton(applyPress);

  listen({ matcher: isAnyOf(dataOpened, appShown), effect: () => dispatch(checkAlertAccess()) });
  listen({
    predicate: (_action, next, previous) =>
      next.app.loaded !== 'nothing' && fingerprint(next) !== fingerprint(previous),
    // One at a time, so that a slow call cannot undo a later one.
    effect: () => void enqueue(schedule),
  });
};
