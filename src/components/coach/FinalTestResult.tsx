import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GOAL_REPS, STRICT_FROM } from '@/data/levels';
import { useAppSelector } from '@/hooks/useStore';
import { selectCoachBook } from '@/store/coach/selectors';
import { selectGoal, selectGoalReachedBy, selectSetup } from '@/store/levels/selectors';
import { selectActivePlan } from '@/store/selectors';
import { gainText, isFirstPullUp, maxAtStart, resultText, resultThatStands } from '@/training/coach/results';
import { ladderResult, type RoundResult } from '@/training/ladder/roundResult';
import { testedMaxes } from '@/training/maxes';
import { testResultOf } from '@/training/scoring';
import type { Session } from '@/types/workout';
import { GoalReached } from '../goal/GoalReached';
import { LadderFigures } from '../ladder/LadderFigures';
import { FirstPullUpCheer } from '../movements/FirstPullUpCheer';
import { Card } from '../ui/Card';
import { TickLabel } from '../ui/Section';
import { Text } from '../ui/Text';
import { NextRound } from './NextRound';

/** After a final test of 0, this shows the round's progress in the easier movements. */
function LadderResult({ result, hasPulledUp }: { result: RoundResult; hasPulledUp: boolean }): ReactElement {
  return (
    <Card>
      <TickLabel>This round</TickLabel>
      <Text variant="title" aria-level={2}>
        {result.headline}
      </Text>
      <Text>{result.meaning}</Text>
      <LadderFigures figures={result.figures} />
      <Text tone="second">
        {`${hasPulledUp ? 'You have done a pull-up, though it does not come every day yet.' : 'A first pull-up often takes more than one round.'} The next round starts where this one ended.`}
      </Text>
      <Text variant="small" tone="quiet">{`No strict pull-up today. The far goal is ${GOAL_REPS}.`}</Text>
    </Card>
  );
}

export function FinalTestResult({ session }: { session: Session }): ReactElement | null {
  const book = useAppSelector(selectCoachBook);
  const hasActivePlan = useAppSelector(selectActivePlan) !== null;
  const goal = useAppSelector(selectGoal);
  const reached = useAppSelector(selectGoalReachedBy);
  const setup = useAppSelector(selectSetup);
  const today = testResultOf(session);
  if (today === null) return null;
  const before = maxAtStart(book, session);
  const standing = resultThatStands(book, session);
  const reps = standing ?? today;
  const ladder = before < STRICT_FROM ? ladderResult(book.sessions, session, setup) : null;
  return (
    <View className="gap-3">
      {ladder && reps === 0 && before === 0 ? (
        <LadderResult result={ladder} hasPulledUp={testedMaxes(book).some((test) => test.reps > 0)} />
      ) : (
        <Card>
          <TickLabel>Your max</TickLabel>
          <Text variant="title" aria-level={2}>
            {gainText(reps, before)}
          </Text>
          {isFirstPullUp(book, session) ? (
            <FirstPullUpCheer />
          ) : (
            <Text tone="second">
              {standing === undefined
                ? resultText(reps, before, goal.kind === 'keep')
                : `This test gave ${today}. The best within a week counts, so your ${standing} stands.`}
            </Text>
          )}
          {ladder && <LadderFigures figures={ladder.figures} />}
        </Card>
      )}
      <GoalReached />
      {!hasActivePlan && !reached && (
        <Card>
          <NextRound />
        </Card>
      )}
    </View>
  );
}
