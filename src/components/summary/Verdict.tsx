import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GOAL_REPS } from '@/data/levels';
import { useAppSelector } from '@/hooks/useStore';
import { isShort } from '@/training/scoring';
import { newBestIn } from '@/training/totals';
import { countOf } from '@/training/wording';
import type { Session } from '@/types/workout';
import { Card, Hairline } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

function explanation({ sets, passed, endedEarly, isTest }: Session): string {
  if (passed) return 'Every set met its target.';
  if (endedEarly)
    return `You stopped after ${countOf(sets.length, 'set')}. Those reps count, and this day will be waiting.`;
  if (isTest)
    return `Few people reach ${GOAL_REPS} in one round. Finish the plan to build on this result, or take the test again.`;

  const short = sets.flatMap((set, index) =>
    isShort(set) ? { number: index + 1, by: set.targetReps - set.actualReps } : [],
  );
  const numbers = short.map(({ number }) => number);
  const which =
    short.length === 1
      ? `Set ${numbers[0]} was ${countOf(short[0]?.by ?? 0, 'rep')} short`
      : `Sets ${numbers.slice(0, -1).join(', ')} and ${numbers.at(-1)} came up short`;
  return `${which}. That happens to everyone, and every rep still counts. Rest up and try it again.`;
}

/** `isPlanOver` leaves out a verdict that would promise a repeat. */
export function Verdict({ session, isPlanOver }: { session: Session; isPlanOver: boolean }): ReactElement {
  const newBest = useAppSelector(({ data }) => newBestIn(session, data.sessions, data.tests));
  const isFinished = isPlanOver && !session.passed;
  const tone = session.passed || isFinished ? 'passed' : 'caution';
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Icon name={tone === 'passed' ? 'check-circle' : 'repeat'} size={28} tone={tone} />
        <Text variant="heading" tone={tone} className="flex-1">
          {isFinished ? 'Plan finished' : session.passed ? 'Day passed' : 'Day to repeat'}
        </Text>
      </View>
      <Text tone="second">
        {isFinished ? 'Six weeks are in your logbook, and custom plans are open.' : explanation(session)}
      </Text>
      {newBest !== null && (
        <>
          <Hairline />
          <View className="flex-row items-center gap-3">
            <Icon name="award" tone="passed" />
            <Text variant="label" className="flex-1">{`New best set: ${countOf(newBest, 'pull-up')}`}</Text>
          </View>
        </>
      )}
    </Card>
  );
}
