import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { onSpaceKey } from './spaceKey';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowProps {
  label: string;
  detail?: string;
  icon?: IconName;
  disabled?: boolean;
}

const ROW = 'min-h-11 flex-row items-center gap-3 active:opacity-60';

function RowText({ label, detail, icon, disabled }: RowProps): ReactElement {
  return (
    <>
      {icon && <Icon name={icon} tone="second" />}
      <View className="flex-1">
        <Text variant="label" tone={disabled ? 'quiet' : 'strong'}>
          {label}
        </Text>
        {detail !== undefined && (
          <Text variant="small" tone="quiet">
            {detail}
          </Text>
        )}
      </View>
    </>
  );
}

export function LinkRow({ onPress, ...row }: RowProps & { onPress: () => void }): ReactElement {
  return (
    <Touchable role="button" disabled={row.disabled} onPress={onPress} className={ROW}>
      <RowText {...row} />
      <Icon name="chevron-right" tone="quiet" />
    </Touchable>
  );
}

/** The whole row is the switch, so its target is thumb-sized. */
export function SwitchRow({
  value,
  onChange,
  ...row
}: RowProps & { value: boolean; onChange: (value: boolean) => void }): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={row.label}
      aria-checked={value}
      accessibilityHint={row.detail}
      disabled={row.disabled}
      onPress={() => onChange(!value)}
      {...(!row.disabled && onSpaceKey(() => onChange(!value)))}
      className={`${ROW} flex-wrap justify-end`}
    >
      {/* At large text the switch moves below, before a word would break. */}
      <View className="grow basis-[7rem] flex-row items-center gap-3">
        <RowText {...row} />
      </View>
      <View
        className={`h-7 w-12 justify-center rounded-full border px-1 ${value ? 'items-end border-strong bg-strong' : 'items-start border-quiet bg-well'} ${row.disabled ? 'opacity-40' : 'opacity-100'}`}
      >
        <View className={`h-5 w-5 rounded-full ${value ? 'bg-page' : 'bg-quiet'}`} />
      </View>
    </Touchable>
  );
}
