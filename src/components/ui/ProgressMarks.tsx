import type { ReactElement } from 'react';
import { View } from 'react-native';

interface Props {
  label: string;
  count: number;
  /** Marks before this one are solid, and this one is outlined. */
  current: number;
  groupSize?: number;
  /** Marks before the current one that stay empty. */
  skipped?: number[];
}

export function ProgressMarks({
  label,
  count,
  current,
  groupSize = count,
  skipped = [],
}: Props): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={count}
      aria-valuenow={current - skipped.length}
      className="flex-row gap-0.5"
    >
      {Array.from({ length: count }, (_, index) => (
        <View
          key={index}
          className={`h-2 flex-1 rounded-full border ${index > 0 && index % groupSize === 0 ? 'ml-1' : 'ml-0'} ${index < current && !skipped.includes(index) ? 'border-strong bg-strong' : index === current ? 'border-strong bg-card' : 'border-hairline bg-hairline'}`}
        />
      ))}
    </View>
  );
}
