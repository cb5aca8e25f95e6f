import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { useAndroidPickerDismissal } from '@/hooks/useAndroidPickerDismissal';
import { timeText } from '@/lib/reminders/wording';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { pickerProps, type TimeChooserProps } from './timePicking';

export function TimeChooser(props: TimeChooserProps): ReactElement {
  useAndroidPickerDismissal('time');

  return (
    <Touchable
      role="button"
      aria-label={`Time, ${timeText(props.time)}`}
      onPress={() => DateTimePickerAndroid.open({ ...pickerProps(props), is24Hour: true })}
      className="flex-row items-center justify-between rounded-card border border-hairline bg-card p-4 active:opacity-60"
    >
      <Text variant="largeFigure">{timeText(props.time)}</Text>
      <Icon name="clock" tone="second" />
    </Touchable>
  );
}
