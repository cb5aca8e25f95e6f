import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ISO_WEEKDAYS } from '@/lib/reminders/schedule';
import { shortWeekdayName, weekdayName } from '@/lib/reminders/wording';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** Where one line is too narrow, the week breaks after Thursday rather than stranding Sunday. */
const HALVES = [ISO_WEEKDAYS.slice(0, 4), ISO_WEEKDAYS.slice(4)];

interface Props {
  weekdays: number[];
  onChange: (weekdays: number[]) => void;
}

export function DayToggles({ weekdays, onChange }: Props): ReactElement {
  function dayToggle(weekday: number): ReactElement {
    const isChosen = weekdays.includes(weekday);
    return (
      <Touchable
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
      </Touchable>
    );
  }
  return (
    <View role="group" aria-label="Days" className="flex-row flex-wrap gap-1">
      {HALVES.map((half) => (
        <View key={half[0]} className="flex-row gap-1" style={{ flexGrow: half.length }}>
          {half.map(dayToggle)}
        </View>
      ))}
    </View>
  );
}
