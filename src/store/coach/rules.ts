import { keepOldTargets, markAdjustmentSeen, setAutomaticAdjusting } from '@/training/coach/adjusting';
import { answerOffer, settleDoubt, settleNewMax } from '@/training/coach/answers';
import { activatePlan } from '@/training/coach/nextRound';
import { withRoundEnd } from '@/training/goal/retestRound';
import { recordTest } from '@/training/maxTests';
import { defineRules } from '../defineRules';

export const coachRules = defineRules('coach', {
  offerAnswered: withRoundEnd(answerOffer),
  adjustmentSeen: markAdjustmentSeen,
  oldTargetsKept: keepOldTargets,
  automaticAdjustingSet: setAutomaticAdjusting,
  maxTested: withRoundEnd(recordTest),
  doubtSettled: withRoundEnd(settleDoubt),
  newMaxSettled: settleNewMax,
  planActivated: activatePlan,
});

export const {
  offerAnswered,
  adjustmentSeen,
  oldTargetsKept,
  automaticAdjustingSet,
  maxTested,
  doubtSettled,
  newMaxSettled,
  planActivated,
} = coachRules.actions;
