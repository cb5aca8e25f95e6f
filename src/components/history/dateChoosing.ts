import { noonOf, toLocalDate } from '@/lib/calendar';
import { EARLIEST_DATE } from '@/training/typedInput';

export interface DateChooserProps {
  /** As 2027-01-31. Empty while a typed date is incomplete. */
  date: string;
  /** The latest date that can be chosen. */
  today: string;
  onChange: (date: string) => void;
}

interface PickerProps {
  mode: 'date';
  value: Date;
  minimumDate: Date;
  maximumDate: Date;
  onValueChange: (event: unknown, date: Date) => void;
}

/** The props that both phones' pickers share. */
export const pickerProps = ({ date, today, onChange }: DateChooserProps): PickerProps => ({
  mode: 'date',
  value: noonOf(date),
  minimumDate: noonOf(EARLIEST_DATE),
  maximumDate: noonOf(today),
  onValueChange: (_event, picked) => onChange(toLocalDate(picked.getTime())),
});
