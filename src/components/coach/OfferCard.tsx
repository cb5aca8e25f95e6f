import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { showToast } from '@/hooks/overlays';
import type { OpenOffer } from '@/hooks/useOffer';
import type { ActivePlan } from '@/training/enrollments';
import type { OfferKind } from '@/types/coach';
import { Button } from '../ui/Button';
import { CoachPanel } from './CoachPanel';
import { DOUBT_TITLE, DoubtAnswers } from './DoubtQuestion';
import { ProposedTargets } from './ProposedTargets';

const KEEP = 'Keep my targets';
const wording: Record<Exclude<OfferKind, 'doubt'>, { title: string; accept?: string; decline: string }> = {
  raise: { title: 'Ready for more?', accept: 'Use harder targets', decline: KEEP },
  lower: { title: 'Ease the targets?', accept: 'Use lighter targets', decline: KEEP },
  back: { title: 'Go back a week?', accept: 'Go back a week', decline: 'Stay on this day' },
  lighter: { title: 'Try lighter targets?', accept: 'Use lighter targets', decline: KEEP },
  return: { title: 'Welcome back', accept: 'Ease back in', decline: KEEP },
  refit: { title: 'Refit your plan?', accept: 'Refit my plan', decline: KEEP },
  final: { title: 'Ready for the final test?', accept: 'Take the test next', decline: 'Keep training' },
  stuck: { title: 'This day is proving hard', decline: 'Got it' },
  test: { title: 'Test when you can', decline: 'Keep the estimate' },
};

export function OfferCard({ offer, active }: { offer: OpenOffer; active: ActivePlan }): ReactElement {
  const { kind, reason, proposal, answer } = offer;
  if (kind === 'doubt') {
    return (
      <CoachPanel title={DOUBT_TITLE} reason={reason}>
        <DoubtAnswers />
      </CoachPanel>
    );
  }
  const { title, accept, decline } = wording[kind];
  // A short break may propose nothing, and then there is no change to turn down.
  const dismiss = kind === 'return' && !proposal ? 'Carry on' : decline;
  const agree = (): void => {
    answer(true);
    showToast({ message: 'Your plan is updated.' });
  };
  return (
    <CoachPanel title={title} reason={reason}>
      {proposal && kind !== 'final' && <ProposedTargets proposal={proposal} current={active.day} />}
      <View className="flex-row flex-wrap gap-2">
        {proposal && accept && (
          <Button label={accept} kind="secondary" onPress={agree} className="shrink grow" />
        )}
        {(kind === 'return' || kind === 'test') && (
          <Button
            label="Test my max"
            kind="secondary"
            onPress={() => router.push('/retest')}
            className="shrink grow"
          />
        )}
        {kind === 'stuck' && !active.plan.builtIn && (
          <Button
            label="Edit the plan"
            kind="secondary"
            onPress={() => router.push({ pathname: '/plan-editor', params: { id: active.plan.id } })}
            className="shrink grow"
          />
        )}
        <Button label={dismiss} kind="quiet" onPress={() => answer(false)} className="shrink grow" />
      </View>
    </CoachPanel>
  );
}
