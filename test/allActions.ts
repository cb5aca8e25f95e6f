// `userActions`, with those of hands-free, the ladder and the coach, so that every stored field gets written.
import * as coach from '@/store/coach/rules';
import * as handsFree from '@/store/handsFree/rules';
import * as levels from '@/store/levels/rules';
import { maxEffortPlayed } from '@/store/library/rules';
import { clockSetBack } from '@/store/workout/rules';
import { pick, userActions } from './userActions';

const isOdd = (n: number, bit = 0) => ((n >> bit) & 1) === 1;

export const allActions: typeof userActions = {
  ...userActions,
  setClockBack: (_data, n, now) => clockSetBack({ byMs: n * 1000, now }),
  startHandsFree: (_data, _n, now) => handsFree.handsFreeStarted({ id: `workout-${now}`, now }),
  pause: (_data, n, now) => handsFree.handsFreePaused({ cause: pick(['trainee', 'interruption'], n), now }),
  resume: (_data, _n, now) => handsFree.handsFreeResumed(now),
  shiftWait: (_data, n, now) =>
    handsFree.waitShifted({ stageNumber: n % 4, seconds: pick([15, -15], n), now }),
  endStage: (_data, n, now) => handsFree.stageEnded({ stageNumber: n % 4, now }),
  enterReps: ({ liveWorkout }, n) =>
    handsFree.repsEntered({ index: (liveWorkout?.day.sets.length ?? 1) - 1, reps: n % 20 }),
  keepSets: (_data, n) => handsFree.setsKept(n % 7),
  announce: (_data, _n, now) => handsFree.momentAnnounced(now),
  leaveHandsFree: (_data, _n, now) => handsFree.handsFreeLeft(now),
  saveHandsFree: (_data, _n, now) => handsFree.handsFreeSaved(now),
  setUp: (_data, n) =>
    levels.setupChanged({
      bands: ['thick', 'medium', 'thin'].slice(n % 4),
      hasLowBar: isOdd(n, 2),
      canHang: isOdd(n, 3),
      canLower: isOdd(n, 4),
    }),
  swap({ liveWorkout }) {
    const index = liveWorkout?.sets.length ?? 0;
    return levels.setSwapped({ index, from: liveWorkout?.day.movements?.[index] ?? 'pullup' });
  },
  swapBack: () => levels.setSwappedBack(),
  firstPullUp: (_data, _n, now) => levels.firstPullUpLogged({ id: `test-${now}`, now }),
  chooseGoal: (_data, n, now) =>
    levels.goalChosen({
      goal: { kind: pick(['reach', 'keep'], n), reps: 20 + (n % 11) },
      id: `round-${now}`,
      now,
    }),
  seeAdjustment: () => coach.adjustmentSeen(),
  keepOldTargets: () => coach.oldTargetsKept(),
  switchAdjusting: (_data, n) => coach.automaticAdjustingSet(isOdd(n)),
  settleDoubt: (_data, n, now) => coach.doubtSettled({ isTrusted: isOdd(n), now }),
  playMaxEffort: ({ tracks }, n, now) =>
    maxEffortPlayed({ trackId: pick(tracks, n)?.id ?? 'gone', workoutId: `workout-${now}` }),
};
