import type { ReactElement } from 'react';
import { View } from 'react-native';
import { countOf } from '@/lib/text';
import type { ChosenGoal } from '@/types/profile';
import { Icon } from '../ui/Icon';
import { onSpaceKey } from '../ui/spaceKey';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface Props {
  goals: ChosenGoal[];
  chosen: ChosenGoal;
  /** The tested max. */
  max: number;
  onChange: (goal: ChosenGoal) => void;
}

export function GoalChoice({ goals, chosen, max, onChange }: Props): ReactElement {
  return (
    <View role="radiogroup" aria-label="Your next goal" className="gap-2">
      {goals.map((goal) => {
        const { kind, reps } = goal;
        const isChosen = kind === chosen.kind && reps === chosen.reps;
        const label = kind === 'keep' ? `Keep ${reps}` : `Go on to ${reps}`;
        const detail =
          kind === 'keep'
            ? 'Rounds with a quarter less work.'
            : `${countOf(reps - max, 'more rep')}, through full rounds.`;
        return (
          <Touchable
            key={label}
            role="radio"
            aria-label={label}
            aria-checked={isChosen}
            accessibilityHint={detail}
            onPress={() => onChange(goal)}
            {...onSpaceKey(() => onChange(goal))}
            className={`flex-row items-center gap-3 rounded-card border bg-card px-4 py-3 active:opacity-60 ${isChosen ? 'border-strong' : 'border-hairline'}`}
          >
            <Icon name={isChosen ? 'check-circle' : 'circle'} tone={isChosen ? 'strong' : 'quiet'} />
            <View className="flex-1">
              <Text variant="label">{label}</Text>
              <Text variant="small" tone="quiet">
                {detail}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
