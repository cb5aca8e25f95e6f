// What a trainee can do. Each turns the data, an arbitrary number and the time into an action.
import { DAY_MS, toLocalDate } from '@/lib/calendar';
import { maxTested, newMaxSettled, offerAnswered, planActivated } from '@/store/coach/rules';
import { customPlanDeleted, customPlanSaved } from '@/store/customPlans/rules';
import * as history from '@/store/history/rules';
import {
  maxEffortChosen,
  mixChosen,
  mixDeleted,
  mixSaved,
  trackMoved,
  trackRenamed,
  tracksRemoved,
  tracksStored,
} from '@/store/library/rules';
import { playerChanged, soundSettingsChanged } from '@/store/music/slice';
import { profileChanged } from '@/store/profile/rules';
import { reminderDeleted, reminderSaved } from '@/store/reminders/rules';
import * as workout from '@/store/workout/rules';
import { currentOffer } from '@/training/coach/offers';
import { ownPlans } from '@/training/customPlans';
import { activePlanOf } from '@/training/enrollments';
import { ladders } from './customPlans';
import { reminder } from './reminders';

export const pick = (list, n) => list[n % list.length];
const levels = ['beginner', 'intermediate', 'advanced'];
/** From tomorrow, which must be refused, to six weeks ago. */
const someDate = (n, now) => toLocalDate(now + (1 - (n % 44)) * DAY_MS);

function ownPlan(id, weeks) {
  return {
    ...ladders,
    id,
    name: 'Échelle 💪',
    weeks,
    days: ladders.days.filter(({ week }) => week <= weeks),
  };
}

export const userActions: Record<string, (data, n: number, now: number) => any> = {
  train({ liveWorkout }, n, now) {
    if (!liveWorkout) return workout.workoutStarted({ id: `workout-${now}`, now });
    const index = liveWorkout.sets.length;
    return workout.setLogged({ index, reps: liveWorkout.day.sets[index] + pick([0, 0, 0, 2, -1], n), now });
  },
  lighter: (_data, _n, now) => workout.workoutStarted({ id: `workout-${now}`, now, lighter: true }),
  count: ({ liveWorkout }, n) =>
    workout.counterChanged({ index: liveWorkout?.sets.length ?? 0, reps: n % 15, isTapping: n % 2 === 0 }),
  undo: (_data, _n, now) => workout.setUndone(now),
  correct: (_data, n) => workout.setCorrected({ index: n % 5, reps: n % 30 }),
  skip: (_data, _n, now) => workout.restSkipped(now),
  shift: (_data, n, now) => workout.restShifted({ seconds: pick([15, -15], n), now }),
  discard: () => workout.workoutDiscarded(),
  end: (_data, _n, now) => workout.workoutEndedEarly(now),
  reopen: () => workout.workoutReopened(),
  finishPlan: (_data, _n, now) => workout.planFinished(now),
  repeatTest: () => workout.testRepeatChosen(),
  weigh: (_data, n) => profileChanged({ weightKg: 50 + (n % 700) / 10, units: pick(['kg', 'lb'], n) }),
  edit: ({ sessions }, n) => history.sessionEdited({ id: pick(sessions, n)?.id, reps: [n % 9, n % 13] }),
  remove: ({ sessions }, n) => history.sessionRemoved(pick(sessions, n)?.id),
  addPast: (data, n, now) =>
    history.pastWorkoutAdded({
      id: `past-${now}`,
      localDate: someDate(n, now),
      reps: activePlanOf(data)?.day.sets ?? [],
      now,
    }),
  changeDate: ({ sessions }, n, now) =>
    history.sessionRedated({ id: pick(sessions, n)?.id, localDate: someDate(n, now), now }),
  correctTest: ({ tests }, n, now) =>
    history.testCorrected({ id: pick(tests, n)?.id, reps: n % 25, localDate: someDate(n, now), now }),
  removeTest: ({ tests }, n) => history.testRemoved(pick(tests, n)?.id),
  retest: (_data, n, now) =>
    maxTested({ id: `test-${now}`, reps: n % 25, estimated: n % 2 === 0, corrects: n % 5 === 0, now }),
  refit: (_data, n, now) => newMaxSettled({ level: pick([...levels, null], n), now }),
  answer: (data, n, now) =>
    offerAnswered({ offer: currentOffer(data, now)?.kind ?? 'back', accepted: n % 2 === 0, now }),
  switchLevel: (_data, n, now) =>
    planActivated({ id: `round-${now}`, now, choice: { level: pick(levels, n) } }),
  savePlan: (_data, n) => customPlanSaved(ownPlan(`own-${n % 5}`, 1 + (n % 4))),
  startOwnPlan: ({ plans }, n, now) =>
    planActivated({ id: `round-${now}`, now, choice: { planId: pick(ownPlans(plans), n)?.id } }),
  deletePlan: ({ plans }, n) => customPlanDeleted(pick(ownPlans(plans), n)?.id),
  remind: (_data, n) =>
    reminderSaved(reminder(`reminder-${n % 3}`, { hour: n % 24, weekdays: [1 + (n % 7)] })),
  forget: (_data, n) => reminderDeleted(`reminder-${n % 3}`),
  addTrack: (_data, n, now) =>
    tracksStored([{ id: `track-${now}`, title: `Ça ira ${n}`, fileUri: `${n}.mp3`, durationSec: n / 7 }]),
  moveTrack: ({ tracks }, n) => trackMoved({ id: pick(tracks, n)?.id, to: 0 }),
  removeTrack: ({ tracks }, n) => tracksRemoved([pick(tracks, n)?.id]),
  renameTrack: ({ tracks }, n) => trackRenamed({ id: pick(tracks, n)?.id, title: `Кино ${n}`, artist: '' }),
  saveMix: ({ tracks }, n) =>
    mixSaved({ id: `mix-${n % 3}`, name: `Mix ${n % 3}`, trackIds: tracks.slice(n % 2).map(({ id }) => id) }),
  chooseMix: ({ mixes }, n) => mixChosen(pick(mixes, n)?.id ?? null),
  deleteMix: (_data, n) => mixDeleted(`mix-${n % 3}`),
  chooseMaxEffort: ({ tracks }, n) => maxEffortChosen({ trackId: pick(tracks, n)?.id, startSec: n }),
  listen: (_data, n) => playerChanged({ volume: (n % 11) / 10, positionSec: n }),
  mute: (_data, n) => soundSettingsChanged({ sound: n % 2 === 0, voice: n % 3 === 0 }),
};
