import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect } from 'react';
import { selectIsLocked } from '@/store/lock/selectors';
import { useAppSelector } from './useStore';

/** Android's picker is a system dialog, which would stay above the lock, or after its screen has closed. */
export function useAndroidPickerDismissal(mode: 'date' | 'time'): void {
  const isLocked = useAppSelector(selectIsLocked);
  useEffect(() => () => void DateTimePickerAndroid.dismiss(mode), [mode, isLocked]);
}
