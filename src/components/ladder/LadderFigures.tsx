import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { ladderFigures } from '@/training/ladder/progress';
import type { Session } from '@/types/workout';
import { Text } from '../ui/Text';

const MOST_FIGURES = 4;

/** The best of each easier movement in these workouts, beside where it began. */
export function LadderFigures({ sessions }: { sessions: Session[] }): ReactElement | null {
  const figures = useMemo(() => ladderFigures(sessions).slice(0, MOST_FIGURES), [sessions]);
  if (figures.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {figures.map(({ label, value, from }) => (
        <View key={label} accessible className="shrink grow basis-[7rem] rounded-button bg-well p-3">
          <Text variant="smallLabel" tone="second">
            {label}
          </Text>
          <Text variant="figure">{value}</Text>
          {from !== undefined && <Text variant="small" tone="passed">{`Up from ${from}`}</Text>}
        </View>
      ))}
    </View>
  );
}
