import type { ReactElement } from 'react';
import type { GestureResponderEvent } from 'react-native';
import type { Tone } from '@/data/palette';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TapBehaviour } from './Touchable';

const kinds = {
  primary: { box: 'border-strong bg-strong', tone: 'page' },
  secondary: { box: 'border-hairline bg-card', tone: 'strong' },
  quiet: { box: 'border-transparent', tone: 'second' },
  danger: { box: 'border-hairline bg-card', tone: 'danger' },
} satisfies Record<string, { box: string; tone: Tone }>;

interface Common extends TapBehaviour {
  label: string;
  onPress: (event: GestureResponderEvent) => void;
  kind?: keyof typeof kinds;
  /** `large` is for tired hands. */
  size?: 'normal' | 'large';
  disabled?: boolean;
  className?: string;
}

const pressState = (disabled: boolean): string => (disabled ? 'opacity-40' : 'active:opacity-60');

/** `spokenLabel` replaces a label that needs its surroundings to make sense. */
export function Button(props: Common & { icon?: IconName; spokenLabel?: string }): ReactElement {
  const {
    label,
    spokenLabel,
    icon,
    onPress,
    kind = 'primary',
    size,
    disabled = false,
    className = '',
  } = props;
  const { box, tone } = kinds[kind];
  return (
    <Touchable
      role="button"
      aria-label={spokenLabel ?? label}
      disabled={disabled}
      onPress={onPress}
      repeatable={props.repeatable}
      fleeting={props.fleeting}
      className={`max-w-full flex-row items-center justify-center gap-2 rounded-button border px-4 py-2 ${size === 'large' ? 'min-h-16' : 'min-h-12'} ${box} ${pressState(disabled)} ${className}`}
    >
      {icon && <Icon name={icon} tone={tone} size={18} />}
      <Text variant={size === 'large' ? 'largeControl' : 'label'} tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton(props: Common & { icon: IconName | { text: string } }): ReactElement {
  const { label, icon, onPress, kind = 'quiet', size, disabled = false, className = '' } = props;
  const { box, tone } = kinds[kind];
  return (
    <Touchable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      repeatable={props.repeatable}
      fleeting={props.fleeting}
      className={`items-center justify-center rounded-full border ${size === 'large' ? 'h-16 w-16' : 'h-11 w-11'} ${box} ${pressState(disabled)} ${className}`}
    >
      {typeof icon === 'string' ? (
        <Icon name={icon} tone={tone} size={size === 'large' ? 28 : 22} />
      ) : (
        <Text variant="glyph" tone={tone}>
          {icon.text}
        </Text>
      )}
    </Touchable>
  );
}
