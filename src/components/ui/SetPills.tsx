import type { ReactElement } from 'react';
import { View } from 'react-native';
import { movements } from '@/data/movements';
import { movementDetailsText } from '@/training/fitting/planWording';
import { movementAt } from '@/training/planDay';
import { isFarFromGoal, targetText } from '@/training/sets';
import { repsOf } from '@/training/wording';
import type { PlanDay } from '@/types/plan';
import { Text } from './Text';

/** A day's targets in a row. The plus marks the max-effort set's minimum. */
export function SetPills({ day }: { day: PlanDay }): ReactElement {
  const spoken = day.sets.map((reps, index) => repsOf(reps, movementAt(day, index)));
  const last = spoken.length - 1;
  spoken[last] = isFarFromGoal(day, last) ? 'max effort' : `${spoken[last]} or more`;
  const details = movementDetailsText(day);
  const isMixed = new Set(day.movements).size > 1;
  return (
    <View className="gap-1.5">
      <View
        accessible
        role="img"
        aria-label={`Sets: ${spoken.join(', ')}`}
        className="flex-row flex-wrap gap-1"
      >
        {day.sets.map((_, index) => (
          <View
            key={index}
            className={`grow items-center rounded-input bg-well py-2 ${isMixed ? 'min-w-11' : 'basis-[2.75rem]'}`}
          >
            <Text variant="figure">{targetText(day, index)}</Text>
            {isMixed && (
              <Text variant="tiny" tone="second">
                {movements[movementAt(day, index)].shortName}
              </Text>
            )}
          </View>
        ))}
      </View>
      {details !== '' && (
        <Text variant="small" tone="second">
          {details}
        </Text>
      )}
    </View>
  );
}
