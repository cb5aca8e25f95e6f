import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../ui/Card';
import { TickLabel } from '../ui/Section';
import { Text } from '../ui/Text';

interface Props {
  title: string;
  reason: string;
  children: ReactNode;
}

/** The frame of whatever the coach says. A screen shows one at most. */
export function CoachPanel({ title, reason, children }: Props): ReactElement {
  return (
    <Card role="region" aria-label="Coach">
      <TickLabel>Coach</TickLabel>
      <View className="gap-1">
        <Text variant="heading">{title}</Text>
        <Text tone="second">{reason}</Text>
      </View>
      {children}
    </Card>
  );
}
