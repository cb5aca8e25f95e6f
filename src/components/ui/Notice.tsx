import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const icons = {
  second: 'info',
  passed: 'check-circle',
  caution: 'alert-triangle',
  danger: 'alert-octagon',
} satisfies Record<string, IconName>;

interface Props {
  message: string;
  tone?: keyof typeof icons;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

/** Each tone has its own icon, so none depends on colour alone. */
export function Notice({ message, tone = 'second', children }: Props): ReactElement {
  return (
    <View role={tone === 'danger' ? 'alert' : undefined} className="gap-2 rounded-button bg-well p-3">
      <View className="flex-row gap-2.5">
        <View className="pt-0.5">
          <Icon name={icons[tone]} tone={tone} size={16} />
        </View>
        <Text variant="small" tone={tone} className="flex-1">
          {message}
        </Text>
      </View>
      {children ? <View className="flex-row flex-wrap justify-end gap-2">{children}</View> : null}
    </View>
  );
}
