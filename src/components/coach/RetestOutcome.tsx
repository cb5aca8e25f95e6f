import { useState, type ReactElement } from 'react';
import { levels } from '@/data/levels';
import { leaveScreen } from '@/hooks/navigation';
import { showToast } from '@/hooks/overlays';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { newMaxSettled } from '@/store/coach/rules';
import { selectCoachBook, selectDoubt, selectFittingMax } from '@/store/coach/selectors';
import { selectActivePlan } from '@/store/selectors';
import { planAfterTest } from '@/training/coach/answers';
import { gainText } from '@/training/coach/results';
import { levelFor } from '@/training/maxes';
import type { Level } from '@/types/plan';
import { FirstPullUpCheer } from '../movements/FirstPullUpCheer';
import { LevelChoice } from '../plans/LevelChoice';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Header } from '../ui/Header';
import { Page } from '../ui/Page';
import { Text } from '../ui/Text';
import { DoubtQuestion } from './DoubtQuestion';
import { NextRound } from './NextRound';
import { ProposedTargets } from './ProposedTargets';
import type { SavedTest } from './RetestForm';

export function RetestOutcome({ reps, before, corrects, estimated, savedAt }: SavedTest): ReactElement {
  const dispatch = useAppDispatch();
  const book = useAppSelector(selectCoachBook);
  const active = useAppSelector(selectActivePlan);
  const doubt = useAppSelector(selectDoubt);
  const max = useAppSelector(selectFittingMax);
  const [chosen, setChosen] = useState<Level | null>(null);
  const suggested = levelFor(max);
  const level = chosen ?? suggested;

  const proposal = doubt ? null : planAfterTest(book, level, savedAt);
  const settle = (choice: Level | null): void => {
    dispatch(newMaxSettled({ level: choice, now: Date.now() }));
    if (choice) showToast({ message: 'Your plan is updated.' });
    leaveScreen();
  };

  const footer = proposal ? (
    <>
      <Button label="Refit my plan" onPress={() => settle(level)} />
      <Button label="Keep my targets" kind="quiet" onPress={() => settle(null)} />
    </>
  ) : (
    !doubt && <Button label="Done" kind="secondary" onPress={leaveScreen} />
  );
  const weighed = max === reps ? '' : `With your other recent results, your estimated max is ${max}. `;
  return (
    <Page dense footer={footer}>
      <Header
        eyebrow="Result saved"
        title={corrects ? `Your max is ${reps}` : gainText(reps, before)}
        onBack={leaveScreen}
      />
      {before === 0 && reps > 0 && !corrects && !estimated && <FirstPullUpCheer />}
      {active && doubt && (
        <Card>
          <DoubtQuestion doubt={doubt} />
        </Card>
      )}
      {active && proposal && (
        <>
          <Text tone="second">
            {weighed}
            {suggested === active.plan.level
              ? 'Your remaining days can be refitted to this max, and you keep your place.'
              : `${levels[suggested].name} suits this max. You can switch level and keep your place.`}
          </Text>
          <LevelChoice reps={max} level={level} onChange={setChosen} />
          <Card>
            <ProposedTargets proposal={proposal} current={active.day} />
          </Card>
        </>
      )}
      {active && !proposal && !doubt && (
        <Text tone="second">
          {`${weighed}Your own plan keeps its targets. The next built-in plan will be fitted to your max.`}
        </Text>
      )}
      {!active && (
        <Card>
          <NextRound />
        </Card>
      )}
    </Page>
  );
}
