import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { WEEKDAYS } from '@/training/reminders';
import { shortWeekdayName, weekdayName } from '@/training/reminderWording';
import { Text } from '../ui/Text';

interface Props {
  weekdays: number[];
  onChange: (weekdays: number[]) => void;
}

export function DayToggles({ weekdays, onChange }: Props): ReactElement {
  return (
    <View role="group" aria-label="Days" className="flex-row flex-wrap gap-1">
      {WEEKDAYS.map((weekday) => {
        const isChosen = weekdays.includes(weekday);
        return (
          <Pressable
            key={weekday}
            role="checkbox"
            aria-label={weekdayName(weekday)}
            aria-checked={isChosen}
            onPress={() =>
              onChange(isChosen ? weekdays.filter((day) => day !== weekday) : [...weekdays, weekday])
            }
            className={`min-h-12 min-w-11 grow items-center justify-center rounded-button border px-1 active:opacity-60 ${isChosen ? 'border-strong bg-strong' : 'border-hairline bg-card'}`}
          >
            <Text variant="smallLabel" tone={isChosen ? 'page' : 'second'}>
              {shortWeekdayName(weekday)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
