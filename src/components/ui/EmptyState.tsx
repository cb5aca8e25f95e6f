import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export function EmptyState({
  icon,
  message,
  children,
}: {
  icon: IconName;
  message: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <View className="items-center gap-4 py-10">
      <View className="h-16 w-16 items-center justify-center rounded-full bg-well">
        <Icon name={icon} size={26} tone="second" />
      </View>
      <Text tone="second" className="text-center">
        {message}
      </Text>
      {children}
    </View>
  );
}
