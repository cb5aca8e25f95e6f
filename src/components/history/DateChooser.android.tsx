import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { useAndroidPickerDismissal } from '@/hooks/useAndroidPickerDismissal';
import { dateText } from '@/lib/text';
import { Button } from '../ui/Button';
import { pickerProps, type DateChooserProps } from './dateChoosing';

export function DateChooser(props: DateChooserProps): ReactElement {
  useAndroidPickerDismissal('date');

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
