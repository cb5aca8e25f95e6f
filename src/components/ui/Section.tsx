import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

export function TickLabel({ children }: { children: string }): ReactElement {
  return (
    <View className="shrink flex-row items-center gap-2">
      <View className="h-3.5 w-0.5 rounded-full bg-strong" />
      <Text role="heading" aria-level={2} variant="eyebrow" tone="quiet" className="shrink">
        {children}
      </Text>
    </View>
  );
}

export function Section({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View className="gap-3">
      <TickLabel>{label}</TickLabel>
      {children}
    </View>
  );
}
