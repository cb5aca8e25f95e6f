import type { ReactElement } from 'react';
import { View } from 'react-native';
import { toLocalDate } from '@/lib/calendar';
import { dateText } from '@/lib/text';
import type { MaxTest } from '@/types/profile';
import { Text } from '../ui/Text';

export const testDateText = ({ takenAt }: MaxTest, pattern: string): string =>
  dateText(toLocalDate(Date.parse(takenAt)), pattern);

/** A bar for each test, oldest first. Its labels keep their size, since they share one row. */
export function JourneyBars({ tests, height }: { tests: MaxTest[]; height: number }): ReactElement {
  const most = Math.max(...tests.map(({ reps }) => reps));
  const spoken = tests.map((test) => `${test.reps} on ${testDateText(test, 'd MMMM yyyy')}`).join(', ');
  return (
    <View accessible role="img" aria-label={`Your tests: ${spoken}`} className="flex-row items-end gap-1.5">
      {tests.map((test, index) => (
        <View key={test.id} className="flex-1 items-center gap-1">
          <Text variant="glyph">{`${test.estimated ? '~' : ''}${test.reps}`}</Text>
          <View
            className={`w-full rounded-mark ${index === tests.length - 1 ? 'bg-strong' : 'bg-hairline'}`}
            style={{ height: Math.max(2, (test.reps / most) * height) }}
          />
          <Text variant="tab" tone="quiet" allowFontScaling={false} className="text-center">
            {testDateText(test, 'MMM yyyy')}
          </Text>
        </View>
      ))}
    </View>
  );
}
