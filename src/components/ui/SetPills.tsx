import type { ReactElement } from 'react';
import { View } from 'react-native';
import { movements } from '@/data/movements';
import { movementAt } from '@/training/planDay';
import { repsOf } from '@/training/wording';
import type { PlanDay } from '@/types/plan';
import { Text } from './Text';

/** A day's targets in a row. The plus marks the max-effort set's minimum. */
export function SetPills({ day }: { day: PlanDay }): ReactElement {
  const spoken = day.sets.map((reps, index) => repsOf(reps, movementAt(day, index))).join(', ');
  return (
    <View accessible role="img" aria-label={`Sets: ${spoken} or more`} className="flex-row flex-wrap gap-1.5">
      {day.sets.map((reps, index) => (
        <View key={index} className="grow basis-[2.75rem] items-center rounded-input bg-well px-1 py-2">
          <Text variant="figure">{`${reps}${index === day.sets.length - 1 ? '+' : ''}`}</Text>
          {day.movements && (
            <Text variant="tiny" tone="second">
              {movements[movementAt(day, index)].shortName}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}
