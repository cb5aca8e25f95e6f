import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from './Button';
import { Text } from './Text';

interface Props {
  eyebrow: string;
  title: string;
  subtitle?: string;
  onBack?: () => void;
  actions?: ReactNode;
}

/** A longer title, such as a plan's name, is set smaller. */
const LONGEST_LARGE_TITLE = 20;

export function Header({ eyebrow, title, subtitle, onBack, actions }: Props): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center gap-x-1 gap-y-2 border-b border-hairline pb-4">
      {onBack && <IconButton icon="chevron-left" label="Back" onPress={onBack} className="-ml-3" />}
      <View className="max-w-full grow basis-[7.5rem] web:basis-[min(8rem,196px)] gap-0.5">
        <Text variant="eyebrow" tone="quiet">
          {eyebrow}
        </Text>
        <Text variant={title.length > LONGEST_LARGE_TITLE ? 'heading' : 'title'} aria-level={1}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="small" tone="quiet">
            {subtitle}
          </Text>
        )}
      </View>
      {actions}
    </View>
  );
}
