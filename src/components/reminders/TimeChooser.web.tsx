import type { ChangeEvent, ReactElement } from 'react';
import { timeText } from '@/lib/reminders/wording';
import type { TimeChooserProps } from './timePicking';

export function TimeChooser({ time, onChange }: TimeChooserProps): ReactElement {
  const read = ({ target: { valueAsDate: date } }: ChangeEvent<HTMLInputElement>): void =>
    onChange(date && { hour: date.getUTCHours(), minute: date.getUTCMinutes() });
  return (
    <input
      type="time"
      aria-label="Time"
      defaultValue={timeText(time)}
      onChange={read}
      className="box-border w-full rounded-card border border-solid border-hairline bg-card p-4 font-figure text-[min(1.875rem,11vw)] text-strong [color-scheme:light_dark]"
    />
  );
}
