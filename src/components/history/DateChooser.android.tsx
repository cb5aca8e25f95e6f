import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, type ReactElement } from 'react';
import { useAppSelector } from '@/hooks/useStore';
import { selectIsLocked } from '@/store/lock/selectors';
import { dateText } from '@/training/wording';
import { Button } from '../ui/Button';
import { pickerProps, type DateChooserProps } from './dateChoosing';

export function DateChooser(props: DateChooserProps): ReactElement {
  const isLocked = useAppSelector(selectIsLocked);
  // The system's dialog would stay above the lock. Inside a Dialog, locking unmounts this instead.
  useEffect(() => () => void DateTimePickerAndroid.dismiss('date'), [isLocked]);

  const label = dateText(props.date, 'EEEE d MMMM yyyy');
  return (
    <Button
      kind="secondary"
      icon="calendar"
      label={label}
      spokenLabel={`Date, ${label}`}
      onPress={() => DateTimePickerAndroid.open(pickerProps(props))}
    />
  );
}
