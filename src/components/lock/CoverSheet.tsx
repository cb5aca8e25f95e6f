import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export function CoverSheet(): ReactElement {
  return (
    <View testID="switcher-cover" className="absolute inset-0 items-center justify-center gap-3 bg-page">
      <Icon name="lock" size={28} tone="second" />
      <Text variant="heading">Pull-Up Coach</Text>
    </View>
  );
}
