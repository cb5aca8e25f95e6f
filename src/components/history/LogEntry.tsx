import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { dateText } from '@/lib/text';
import { dayTitle, kcalText, repsOf } from '@/training/wording';
import type { Session } from '@/types/workout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { marksOf, SessionMarks } from './SessionMarks';

interface Props {
  session: Session;
  isInFuture: boolean;
  thisYear: string;
}

export const LogEntry = memo(function LogEntry({ session, isInFuture, thisYear }: Props): ReactElement {
  const { id, localDate, totalReps, kcal, planName } = session;
  const marks = marksOf(session, isInFuture);
  const [weekday, day, month, year] = dateText(localDate, 'EEE d MMM yyyy').split(' ');
  const spoken = [
    dateText(localDate, 'EEEE d MMMM yyyy'),
    dayTitle(session),
    repsOf(totalReps),
    kcalText(kcal),
    ...marks.map(({ label }) => label),
  ];
  return (
    <Touchable
      role="button"
      aria-label={spoken.join(', ')}
      onPress={() => router.navigate({ pathname: '/session/[id]', params: { id } })}
      className="mx-4 mb-3 flex-row gap-3 rounded-card border border-hairline bg-card p-4 active:opacity-60"
    >
      <View className="min-w-12 items-center justify-center border-r border-hairline pr-3">
        <Text variant="eyebrow" tone="quiet">
          {weekday}
        </Text>
        <Text variant="figure">{day}</Text>
        <Text variant="eyebrow" tone="quiet">
          {month}
        </Text>
        {year !== thisYear && (
          <Text variant="tiny" tone="quiet">
            {year}
          </Text>
        )}
      </View>
      <View className="flex-1 flex-row flex-wrap items-center gap-2">
        <View className="max-w-full grow basis-[7rem] gap-0.5">
          <Text variant="label">{dayTitle(session)}</Text>
          {planName !== undefined && (
            <Text variant="small" tone="quiet" numberOfLines={1}>
              {planName}
            </Text>
          )}
          <SessionMarks marks={marks} />
        </View>
        <View className="ml-auto items-end">
          <View className="flex-row items-baseline gap-1">
            <Text variant="largeFigure">{totalReps}</Text>
            <Text variant="tiny" tone="quiet">
              {totalReps === 1 ? 'rep' : 'reps'}
            </Text>
          </View>
          <Text variant="tiny" tone="quiet">
            {kcalText(kcal)}
          </Text>
        </View>
      </View>
    </Touchable>
  );
});
