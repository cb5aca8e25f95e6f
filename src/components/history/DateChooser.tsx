import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { pickerProps, type DateChooserProps } from './dateChoosing';

/** iOS's wheel. The compact picker's calendar would stay above the lock. */
export function DateChooser(props: DateChooserProps): ReactElement {
  const { strong } = usePalette();
  return (
    <View className="items-center overflow-hidden">
      <DateTimePicker {...pickerProps(props)} display="spinner" locale="en-GB" textColor={strong} />
    </View>
  );
}
