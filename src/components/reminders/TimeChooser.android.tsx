import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, type ReactElement } from 'react';
import { useAppSelector } from '@/hooks/useStore';
import { selectIsLocked } from '@/store/lock/selectors';
import { timeText } from '@/lib/reminders/wording';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { pickerProps, type TimeChooserProps } from './timePicking';

export function TimeChooser(props: TimeChooserProps): ReactElement {
  const isLocked = useAppSelector(selectIsLocked);
  // The system's dialog would stay above the lock.
  useEffect(() => {
    if (isLocked) void DateTimePickerAndroid.dismiss('time');
  }, [isLocked]);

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
