// iOS draws the picker in place. Android opens a dialog of its own, and only on request.
import { createElement } from 'react';
import { Platform } from 'react-native';

/** The props of the picker that is showing. */
export const picker = { shown: null as any };
beforeEach(() => void (picker.shown = null));

export default function DateTimePicker(props) {
  if (Platform.OS === 'android') throw new Error('Open the Android picker through DateTimePickerAndroid.');
  picker.shown = props;
  return createElement('RNDateTimePicker');
}

export const DateTimePickerAndroid = {
  open: (props) => void (picker.shown = Platform.OS === 'android' ? props : null),
  dismiss: async () => void (picker.shown = null),
};

export function pickTime(hour: number, minute: number) {
  const { value, onValueChange } = picker.shown;
  const date = new Date(value);
  date.setHours(hour, minute);
  if (Platform.OS === 'android') picker.shown = null;
  onValueChange({ nativeEvent: { timestamp: date.getTime() } }, date);
}
