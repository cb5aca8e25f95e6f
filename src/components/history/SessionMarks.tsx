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
  if (session.lighter) return { label: 'Lighter day', icon: 'feather', tone: 'second' };
  if (session.passed) return { label: 'Passed', icon: 'check', tone: 'passed' };
  return { label: session.endedEarly ? 'Ended early' : 'Not passed', icon: 'rotate-ccw', tone: 'second' };
}

const WATCH: Mark = { label: 'Watch', icon: 'watch', tone: 'second' };
const ADDED_LATER: Mark = { label: 'Added later', icon: 'edit-2', tone: 'second' };
const IN_FUTURE: Mark = { label: 'Dated in the future', icon: 'calendar', tone: 'caution' };

/** How a workout went, and anything unusual about where or when it was logged. */
export const marksOf = (session: Session, isInFuture: boolean): Mark[] =>
  [
    outcomeOf(session),
    session.source === 'watch' && WATCH,
    session.addedLater && ADDED_LATER,
    isInFuture && IN_FUTURE,
  ].flatMap((mark) => mark || []);

export function SessionMarks({ marks }: { marks: Mark[] }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-x-3">
      {marks.map(({ label, icon, tone }, index) => (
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
