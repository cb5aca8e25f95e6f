// iOS draws the picker in place. Android opens a dialog of its own, which outlasts whatever opened it.
import { createElement, useEffect } from 'react';
import { Platform } from 'react-native';

/** The props of the picker that is showing. */
export const picker = { shown: null as any };
beforeEach(() => void (picker.shown = null));

function show(props) {
  const { value, minimumDate, maximumDate } = props;
  if (!(value instanceof Date)) throw new Error('`value` prop must be an instance of Date object');
  if (minimumDate > maximumDate) throw new Error('minimumDate is after maximumDate');
  picker.shown = { mode: 'date', ...props };
}

export default function DateTimePicker(props) {
  // The library would open Android's dialog here as well, and again whenever a handler changes.
  if (Platform.OS === 'android') throw new Error('Open the Android picker through DateTimePickerAndroid.');
  useEffect(() => {
    show(props);
    return () => void (picker.shown = null);
  });
  return createElement('RNDateTimePicker');
}

const unsupported = () => console.warn(`DateTimePickerAndroid is not supported on: ${Platform.OS}`);

/** Each mode has its own dialog, so this leaves the other mode's open. */
async function dismiss(mode: 'date' | 'time') {
  if (picker.shown?.mode === mode) picker.shown = null;
  return true;
}

export const DateTimePickerAndroid =
  Platform.OS === 'android' ? { open: show, dismiss } : { open: unsupported, dismiss: unsupported };

/** Android's dialog closes with the choice. */
export function pick(date: Date) {
  const { onValueChange } = picker.shown;
  if (Platform.OS === 'android') picker.shown = null;
  onValueChange({ nativeEvent: { timestamp: date.getTime(), utcOffset: -date.getTimezoneOffset() } }, date);
}

export function pickTime(hour: number, minute: number) {
  const date = new Date(picker.shown.value);
  date.setHours(hour, minute);
  pick(date);
}
