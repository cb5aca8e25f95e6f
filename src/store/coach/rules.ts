import { answerOffer, settleNewMax } from '@/training/coach/answers';
import { activatePlan } from '@/training/coach/nextRound';
import { recordTest } from '@/training/maxTests';
import { defineRules } from '../defineRules';

export const coachRules = defineRules('coach', {
  offerAnswered: answerOffer,
  maxTested: recordTest,
  newMaxSettled: settleNewMax,
  planActivated: activatePlan,
});

export const { offerAnswered, maxTested, newMaxSettled, planActivated } = coachRules.actions;
