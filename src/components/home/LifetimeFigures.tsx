import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAppSelector } from '@/hooks/useStore';
import { useWholeHistory } from '@/hooks/useWholeHistory';
import { countOf, groupDigits } from '@/lib/text';
import { selectSessions } from '@/store/selectors';
import { selectLifetime } from '@/store/workout/selectors';
import { weekdayInitial } from '@/lib/calendar';
import { recentDays, weekStreak } from '@/training/totals';
import { Card } from '../ui/Card';
import { TickLabel } from '../ui/Section';
import { StatTiles } from '../ui/StatTiles';
import { Text } from '../ui/Text';

export const LifetimeFigures = memo(function LifetimeFigures({
  today,
}: {
  today: string;
}): ReactElement | null {
  const isWhole = useWholeHistory();
  const sessions = useAppSelector(selectSessions);
  const lifetime = useAppSelector(selectLifetime);
  // Home is usable without these, so they wait for the history rather than delay its first paint.
  if (!isWhole) return null;

  const streak = weekStreak(sessions, today);
  const days = recentDays(sessions, today, 14);

  return (
    <>
      <StatTiles
        stats={[
          { label: 'Streak', value: groupDigits(streak), note: streak === 1 ? 'week' : 'weeks' },
          { label: 'Total reps', value: groupDigits(lifetime.reps), note: 'all time' },
          { label: 'Best set', value: groupDigits(lifetime.bestSet), note: 'in a row' },
        ]}
      />
      <Card>
        <TickLabel>Last two weeks</TickLabel>
        <View
          accessible
          role="img"
          aria-label={`Trained on ${countOf(days.filter((day) => day.trained).length, 'day')} of the last 14`}
          className="flex-row gap-1"
        >
          {days.map(({ date, trained }) => (
            <View key={date} className="flex-1 items-center gap-1">
              <View
                className={`aspect-square w-full rounded-mark border ${trained ? 'bg-strong' : 'bg-well'} ${trained || date === today ? 'border-strong' : 'border-well'}`}
              />
              <Text variant="tab" tone={date === today ? 'strong' : 'quiet'} maxFontSizeMultiplier={1.3}>
                {weekdayInitial(date)}
              </Text>
            </View>
          ))}
        </View>
      </Card>
    </>
  );
});
