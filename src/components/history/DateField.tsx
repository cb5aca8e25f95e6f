import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useNow } from '@/hooks/useNow';
import { MINUTE_MS, toLocalDate } from '@/lib/calendar';
import { parsePastDate } from '@/training/typedInput';
import { ErrorText } from '../ui/ErrorText';
import { Text } from '../ui/Text';
import { DateChooser } from './DateChooser';
import type { DateChooserProps } from './dateChoosing';

interface PastDate extends DateChooserProps {
  /** Undefined while the date is incomplete or in the future. */
  value: string | undefined;
  error: string | undefined;
}

/** A date that is not in the future. One that a wrong clock put there starts as today. */
export function usePastDate(initial: string): PastDate {
  const today = toLocalDate(useNow(MINUTE_MS));
  const [date, onChange] = useState(initial > today ? today : initial);
  const { value, error } = parsePastDate(date, today);
  return { date, today, onChange, value, error };
}

export function DateField({ field: { date, today, onChange, error } }: { field: PastDate }): ReactElement {
  return (
    <View className="gap-1.5">
      <Text variant="smallLabel" tone="second">
        Date
      </Text>
      <DateChooser date={date} today={today} onChange={onChange} />
      {error !== undefined && <ErrorText>{error}</ErrorText>}
    </View>
  );
}
