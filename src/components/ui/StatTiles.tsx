import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

interface Stat {
  label: string;
  value: string;
  note?: string;
}

/** A row of three, which wraps when the figures or the text size need more room. */
export function StatTiles({ stats }: { stats: [Stat, Stat, Stat] }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      {stats.map(({ label, value, note }) => (
        <View
          key={label}
          accessible
          className="max-w-full grow gap-1 rounded-card border border-hairline bg-card px-2.5 py-3"
        >
          <Text variant="eyebrow" tone="quiet">
            {label}
          </Text>
          <Text variant="figure">{value}</Text>
          {note !== undefined && (
            <Text variant="small" tone="quiet">
              {note}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}
