import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GOAL_REPS, STRICT_FROM } from '@/data/levels';
import { useAppSelector } from '@/hooks/useStore';
import { selectCoachBook } from '@/store/coach/selectors';
import { selectActivePlan } from '@/store/selectors';
import { gainText, maxAtStart } from '@/training/coach/results';
import { personalGoal } from '@/training/fitting/outlook';
import { testResultOf } from '@/training/scoring';
import type { Session } from '@/types/workout';
import { FirstPullUpCheer } from '../movements/FirstPullUpCheer';
import { Card } from '../ui/Card';
import { TickLabel } from '../ui/Section';
import { Text } from '../ui/Text';
import { LadderFigures } from './LadderFigures';
import { NextRound } from './NextRound';

function verdictOn(reps: number, before: number): string {
  const goal = personalGoal(before);
  if (reps >= GOAL_REPS && before < GOAL_REPS)
    return `That is ${GOAL_REPS} in a row, the goal of it all. Few people ever get here.`;
  if (reps >= goal) return `You met your own goal of ${goal} for this round.`;
  if (reps > before) return 'Every rep gained in six weeks is real progress.';
  if (reps === 0)
    return 'A first pull-up often takes more than one round. The next starts where this one ended.';
  return 'One test is one day. Sleep, stress and a short rest can each hide a gain.';
}

export function FinalTestResult({ session }: { session: Session }): ReactElement | null {
  const book = useAppSelector(selectCoachBook);
  const hasActivePlan = useAppSelector(selectActivePlan) !== null;
  const reps = testResultOf(session);
  if (reps === null) return null;
  const before = maxAtStart(book, session);
  return (
    <View className="gap-3">
      <Card>
        <TickLabel>Your max</TickLabel>
        <Text variant="title" aria-level={2}>
          {gainText(reps, before)}
        </Text>
        {before === 0 && reps > 0 ? (
          <FirstPullUpCheer />
        ) : (
          <Text tone="second">{verdictOn(reps, before)}</Text>
        )}
        {before < STRICT_FROM && (
          <LadderFigures
            sessions={book.sessions.filter(({ enrollmentId }) => enrollmentId === session.enrollmentId)}
          />
        )}
      </Card>
      {!hasActivePlan && (
        <Card>
          <NextRound />
        </Card>
      )}
    </View>
  );
}
