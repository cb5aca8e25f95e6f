import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { usePalette } from '@/hooks/usePalette';
import { Card } from '../ui/Card';
import { pickerProps, type TimeChooserProps } from './timePicking';

/** iOS's wheel. The locale makes it count 24 hours, as the rest of the app does. */
export function TimeChooser(props: TimeChooserProps): ReactElement {
  const { strong } = usePalette();
  return (
    <Card className="items-center overflow-hidden">
      <DateTimePicker {...pickerProps(props)} display="spinner" locale="en-GB" textColor={strong} />
    </Card>
  );
}
