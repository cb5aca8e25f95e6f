import { useState, type ReactElement } from 'react';
import { levels } from '@/data/levels';
import { leaveScreen } from '@/hooks/navigation';
import { showToast } from '@/hooks/overlays';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { newMaxSettled } from '@/store/coach/rules';
import { selectCoachBook } from '@/store/coach/selectors';
import { selectLatestMax, selectActivePlan } from '@/store/selectors';
import { gainText } from '@/training/coach/results';
import { fitOf, refittedTo } from '@/training/coach/retest';
import { levelFor } from '@/training/maxes';
import type { Level } from '@/types/plan';
import { FirstPullUpCheer } from '../movements/FirstPullUpCheer';
import { LevelChoice } from '../plans/LevelChoice';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Header } from '../ui/Header';
import { Page } from '../ui/Page';
import { Text } from '../ui/Text';
import { NextRound } from './NextRound';
import { ProposedTargets } from './ProposedTargets';
import type { SavedTest } from './RetestForm';

export function RetestOutcome({ before, corrects, estimated }: SavedTest): ReactElement {
  const dispatch = useAppDispatch();
  const book = useAppSelector(selectCoachBook);
  const active = useAppSelector(selectActivePlan);
  const reps = useAppSelector(selectLatestMax);
  const suggested = levelFor(reps);
  const [level, setLevel] = useState(suggested);

  const fit = active && fitOf(active.plan, book);
  const plan = active && fit && refittedTo(active.plan, fit, { reps, level, from: active.day });
  const day = active && plan?.days[active.dayIndex];
  const settle = (choice: Level | null): void => {
    dispatch(newMaxSettled({ level: choice, now: Date.now() }));
    if (choice) showToast({ message: 'Your plan is updated.' });
    leaveScreen();
  };

  const footer = plan ? (
    <>
      <Button label="Refit my plan" onPress={() => settle(level)} />
      <Button label="Keep my targets" kind="quiet" onPress={() => settle(null)} />
    </>
  ) : (
    <Button label="Done" kind="secondary" onPress={leaveScreen} />
  );
  return (
    <Page dense footer={footer}>
      <Header
        eyebrow="Result saved"
        title={corrects ? `Your max is ${reps}` : gainText(reps, before)}
        onBack={leaveScreen}
      />
      {before === 0 && reps > 0 && !corrects && !estimated && <FirstPullUpCheer />}
      {active && plan && day && (
        <>
          <Text tone="second">
            {suggested === active.plan.level
              ? 'Your remaining days can be refitted to it, and you keep your place.'
              : `That puts you in the ${levels[suggested].name} band. You can switch level and keep your place.`}
          </Text>
          <LevelChoice reps={reps} level={level} onChange={setLevel} />
          <Card>
            <ProposedTargets proposal={{ plan, day }} current={active.day} />
          </Card>
        </>
      )}
      {active && !plan && (
        <Text tone="second">
          Your own plan keeps its targets. The next built-in plan will be fitted to this result.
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
