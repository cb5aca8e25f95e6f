import { useState, type ReactElement } from 'react';
import { parseCount } from '@/training/typedInput';
import type { Range } from '@/types/limits';
import { LabelledInput } from '../ui/LabelledInput';

interface Props {
  label: string;
  /** Tells this field from those of the same label on other days. */
  spokenLabel?: string;
  range: Range;
  text: string;
  onChange: (text: string) => void;
  suffix?: string;
  className?: string;
}

/** A number field. Its error shows at once, unless the number is still too short to judge. */
export function CountField({
  label,
  spokenLabel = label,
  range,
  text,
  onChange,
  suffix,
  className,
}: Props): ReactElement {
  const [isFocused, setFocused] = useState(false);
  const isUnfinished = isFocused && text.length < String(range.min).length;
  const error = isUnfinished ? undefined : parseCount(text, range).error;
  return (
    <LabelledInput
      label={label}
      aria-label={spokenLabel}
      inputMode="numeric"
      selectTextOnFocus
      value={text}
      error={error}
      onChangeText={onChange}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      suffix={suffix}
      centred
      // The message needs more room than the number.
      className={error === undefined ? className : 'w-full'}
    />
  );
}
