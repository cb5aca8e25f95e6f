import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { showToast } from '@/hooks/overlays';
import { useAppDispatch } from '@/hooks/useStore';
import { adjustmentSeen, oldTargetsKept } from '@/store/coach/rules';
import type { ActivePlan } from '@/training/enrollments';
import type { Adjustment } from '@/types/plan';
import { Button } from '../ui/Button';
import { CoachPanel } from './CoachPanel';
import { ProposedTargets } from './ProposedTargets';

/** A test over this many times the estimate was more likely mistyped than done. */
const MISTYPED_RATIO = 2;

interface Props {
  adjustment: Adjustment;
  active: ActivePlan;
  /** Introduces the new targets. Without it they are left out, for a screen that shows them already. */
  caption?: string;
}

function titleOf({ isRaise, fit, before }: Adjustment): string {
  if (isRaise) return 'Your targets go up';
  const isReshaped = fit.max === before.fit.max && fit.tiresQuickly && !before.fit.tiresQuickly;
  return isReshaped ? 'Your sets change shape' : 'Your targets ease off';
}

/** What the coach has just changed by itself, and the way to overrule it. */
export function AdjustmentCard({ adjustment, active, caption }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const { reason, fit, before } = adjustment;
  const looksMistyped =
    fit.max > 0 && before.fit.max > fit.max * MISTYPED_RATIO && fit.tested === before.fit.max;
  const level = before.level === active.plan.level ? '' : ` You are now on the ${active.plan.name} plan.`;
  // A plan from before check-ins and tapers gains them here, and such a day would read as a cut.
  const [old] = before.days;
  const replaced = old?.focus || !['checkIn', 'taper'].includes(active.day.focus ?? '') ? old : undefined;
  const keepOld = (): void => {
    dispatch(oldTargetsKept());
    showToast({ message: 'Your old targets are back.' });
  };
  return (
    <CoachPanel title={titleOf(adjustment)} reason={`${reason}${level}`}>
      {caption && <ProposedTargets proposal={active} current={replaced} caption={caption} />}
      <View className="flex-row flex-wrap gap-2">
        {!caption && (
          <Button
            label="Got it"
            kind="secondary"
            className="grow"
            onPress={() => dispatch(adjustmentSeen())}
          />
        )}
        {looksMistyped && (
          <Button
            label={`Correct my test of ${fit.tested}`}
            kind="secondary"
            className="grow"
            onPress={() => router.push('/max-tests')}
          />
        )}
        <Button
          label="Keep the old targets"
          kind={caption ? 'secondary' : 'quiet'}
          className="grow"
          onPress={keepOld}
        />
      </View>
    </CoachPanel>
  );
}
