import { isAnyOf } from '@reduxjs/toolkit';
import { createTaskQueue } from '@/lib/taskQueue';
import type { AlertAccess, RestAlerts, RestButtonPress, SetAlerts } from '@/services/alerts/types';
import { alertsDue } from '@/training/handsFree/script';
import { isHandsFree, timeOf } from '@/training/handsFree/timeline';
import { upcomingSet } from '@/training/liveWorkout';
import { setTitle } from '@/training/wording';
import { openData, saveData } from '../app/storage';
import { appShown, dataOpened } from '../events';
import { lockSettled, selectMayHavePasscode } from '../lock/selectors';
import { onChangeOf } from '../onChangeOf';
import type { Effects, RootState } from '../types';
import { restShifted, setLogged } from '../workout/rules';
import { checkAlertAccess } from './access';
import { schedulingEnded } from './slice';

function wantedRestAlerts(state: RootState): RestAlerts | null {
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

function wantedSetAlerts({ data, app }: RootState): SetAlerts {
  const { liveWorkout: workout, soundSettings } = data;
  const due = isHandsFree(workout) && !app.isTabReplaced;
  return {
    alerts: due
      ? alertsDue(workout).map(({ atMs, ...alert }) => ({ ...alert, at: timeOf(workout, atMs) }))
      : [],
    sound: soundSettings.sound,
    vibration: soundSettings.vibration,
  };
}

const inputsChanged = onChangeOf((state) => [
  ...[state.data.liveWorkout, state.data.soundSettings, selectMayHavePasscode(state)],
  ...[state.app.loaded, state.app.isTabReplaced, state.alerts.access],
]);

/** Keeps the system's notifications in step with the live workout. */
export const alertEffects: Effects = ({ listen, dispatch, getState, services: { alerts } }) => {
  const enqueue = createTaskQueue();
  /** What the system holds. Null while that is unknown, as at launch or after a failure. */
  let held: { access: AlertAccess | null; rest: string; sets: SetAlerts } | null = null;

  async function schedule(): Promise<void> {
    const state = getState();
    const [{ access }, rest, sets] = [state.alerts, wantedRestAlerts(state), wantedSetAlerts(state)];
    // A grant of access must schedule everything again.
    const before = held?.access === access ? held : null;
    const [restCall, setsCall] = await Promise.allSettled([
      JSON.stringify(rest) !== before?.rest &&
        (rest ? alerts.showRestAlerts(rest) : alerts.clearRestAlerts()),
      alerts.showSetAlerts(sets, before?.sets ?? null),
    ]);
    const hasFailed = restCall.status === 'rejected' || setsCall.status === 'rejected';
    held = hasFailed ? null : { access, rest: JSON.stringify(rest), sets };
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
    predicate: (action, next, previous) =>
      next.app.loaded !== 'nothing' && inputsChanged(action, next, previous),
    // One at a time, so that a slow call cannot undo a later one.
    effect: () => void enqueue(schedule),
  });
};
