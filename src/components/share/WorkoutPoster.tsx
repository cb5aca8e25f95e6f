import type { ReactElement } from 'react';
import { View } from 'react-native';
import { dateText } from '@/lib/text';
import { isStrict, testResultOf } from '@/training/scoring';
import { effortText, movementTotals, placeInPlan, repNoun } from '@/training/shareText';
import type { Session, SetLog } from '@/types/workout';
import { Text } from '../ui/Text';

const TALLEST_BAR = 48;

function SetBars({ sets }: { sets: SetLog[] }): ReactElement {
  const most = Math.max(1, ...sets.map(({ actualReps }) => actualReps));
  return (
    <View className="flex-row items-end gap-1">
      {sets.map((set, index) => (
        <View key={index} className="flex-1 items-center gap-1">
          <Text variant="tab" tone="second" allowFontScaling={false}>
            {set.actualReps}
          </Text>
          <View
            className={`w-full rounded-mark ${index === sets.length - 1 ? 'bg-strong' : 'bg-hairline'}`}
            style={{ height: Math.max(2, (set.actualReps / most) * TALLEST_BAR) }}
          />
        </View>
      ))}
    </View>
  );
}

export function WorkoutPoster({
  session,
  withCalories,
}: {
  session: Session;
  withCalories: boolean;
}): ReactElement {
  const testResult = testResultOf(session);
  const figure = testResult ?? session.totalReps;
  const noun = `${testResult === null ? repNoun(session) : 'pull-up'}${figure === 1 ? '' : 's'}`;
  return (
    <View className="gap-4 bg-page p-5">
      <View>
        <Text variant="eyebrow" tone="quiet">
          {dateText(session.localDate, 'EEE d MMM yyyy')}
        </Text>
        <Text variant={figure < 1000 ? 'clock' : 'largeFigure'}>{figure}</Text>
        <Text variant="heading">{testResult === null ? noun : `${noun} in a row`}</Text>
        <Text variant="small" tone="second">
          {placeInPlan(session)}
        </Text>
      </View>
      <SetBars sets={session.sets} />
      {!session.sets.every(isStrict) && (
        <Text variant="small" tone="second">
          {movementTotals(session)}
        </Text>
      )}
      <View className="gap-0.5 border-t border-hairline pt-3">
        <Text variant="small" tone="second">
          {effortText(session, withCalories)}
        </Text>
        <Text variant="eyebrow">Pull-Up Coach</Text>
      </View>
    </View>
  );
}
