import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Figure } from '@/training/ladder/progress';
import { Text } from '../ui/Text';

const MOST_FIGURES = 4;

/** The best of each easier movement, beside where it began. */
export function LadderFigures({ figures }: { figures: Figure[] }): ReactElement | null {
  if (figures.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {figures.slice(0, MOST_FIGURES).map(({ label, value, from }) => (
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
