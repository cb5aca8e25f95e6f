import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/data/palette';
import { testResultOf } from '@/training/scoring';
import type { Session } from '@/types/workout';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

interface Mark {
  label: string;
  icon: IconName;
  tone: Tone;
}

function outcomeOf(session: Session): Mark {
  const testResult = testResultOf(session);
  if (testResult !== null)
    return {
      label: `Test: ${testResult} in a row`,
      icon: 'flag',
      tone: session.passed ? 'passed' : 'second',
    };
  if (session.passed) return { label: 'Passed', icon: 'check', tone: 'passed' };
  return { label: session.endedEarly ? 'Ended early' : 'Not passed', icon: 'rotate-ccw', tone: 'caution' };
}

export const marksOf = (session: Session): Mark[] => [
  outcomeOf(session),
  ...(session.source === 'watch' ? [{ label: 'Watch', icon: 'watch', tone: 'second' } as const] : []),
];

/** How a workout went, and whether it came from the watch. */
export function SessionMarks({ session }: { session: Session }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-x-3">
      {marksOf(session).map(({ label, icon, tone }, index) => (
        <View key={index} className="max-w-full flex-row items-center gap-1">
          <Icon name={icon} tone={tone} size={14} />
          <Text variant="smallLabel" tone={tone} className="shrink">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
