import type { TimeOfDay } from '@/types/reminder';

export interface TimeChooserProps {
  time: TimeOfDay;
  /** Null while a typed time is incomplete. */
  onChange: (time: TimeOfDay | null) => void;
}

/** The props that both phones' pickers share. The date is one on which no clock skipped an hour. */
export const pickerProps = ({
  time: { hour, minute },
  onChange,
}: TimeChooserProps): { mode: 'time'; value: Date; onValueChange: (event: unknown, date: Date) => void } => ({
  mode: 'time',
  value: new Date(2024, 0, 15, hour, minute),
  onValueChange: (_event, date) => onChange({ hour: date.getHours(), minute: date.getMinutes() }),
});
