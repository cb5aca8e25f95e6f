import type { ReactElement } from 'react';
import type { Tone } from '@/data/palette';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface Props {
  icon: IconName;
  label: string;
  tone?: Tone;
  onPress: () => void;
}

export function MenuRow({ icon, label, tone = 'strong', onPress }: Props): ReactElement {
  return (
    <Touchable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-3 py-1 active:opacity-60"
    >
      <Icon name={icon} tone={tone} />
      <Text variant="label" tone={tone} className="flex-1">
        {label}
      </Text>
    </Touchable>
  );
}
