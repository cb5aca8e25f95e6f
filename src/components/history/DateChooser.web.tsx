import type { ReactElement } from 'react';
import { EARLIEST_DATE } from '@/training/typedInput';
import type { DateChooserProps } from './dateChoosing';

export function DateChooser({ date, today, onChange }: DateChooserProps): ReactElement {
  return (
    <input
      type="date"
      aria-label="Date"
      defaultValue={date}
      min={EARLIEST_DATE}
      max={today}
      onChange={({ target }) => onChange(target.value)}
      className="box-border min-h-12 w-full rounded-input border border-solid border-hairline bg-well px-3 py-2 font-figure text-[min(1.25rem,7vw)] text-strong [color-scheme:light_dark]"
    />
  );
}
