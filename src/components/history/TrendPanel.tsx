import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useNow } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useStore';
import { MINUTE_MS, toLocalDate } from '@/lib/calendar';
import { groupDigits } from '@/lib/text';
import { selectTests } from '@/store/selectors';
import { allTimeTrend, weekTrend, type Span, type Trend } from '@/training/trends';
import type { Session } from '@/types/workout';
import { Notice } from '../ui/Notice';
import { Segments } from '../ui/Segments';
import { StatTiles } from '../ui/StatTiles';
import { TrendChart } from './TrendChart';

const spans = [
  { value: 'week', label: 'Week' },
  { value: 'all', label: 'All time' },
] as const;

function Totals({ totals, period }: { totals: Trend['totals']; period: string }): ReactElement {
  const { reps, kcal, bestSet } = totals;
  return (
    <StatTiles
      stats={[
        { label: 'Reps', value: groupDigits(reps), note: period },
        {
          label: 'Calories',
          value: kcal < 1000 ? kcal.toFixed(1) : groupDigits(Math.round(kcal)),
          note: 'estimate',
        },
        { label: 'Best set', value: String(bestSet), note: 'in a row' },
      ]}
    />
  );
}

export function TrendPanel({ sessions }: { sessions: Session[] }): ReactElement {
  const today = toLocalDate(useNow(MINUTE_MS));
  const tests = useAppSelector(selectTests);
  const week = useMemo(() => weekTrend(sessions, tests, today), [sessions, tests, today]);
  // After a break, an empty week would be a poor thing to open on.
  const [span, setSpan] = useState<Span>(week.totals.workouts > 0 ? 'week' : 'all');
  const trend = useMemo(
    () => (span === 'week' ? week : allTimeTrend(sessions, tests)),
    [span, week, sessions, tests],
  );
  return (
    <View className="gap-3">
      <Segments as="tab" label="Period" options={spans} value={span} onChange={setSpan} />
      <Totals totals={trend.totals} period={span === 'week' ? '7 days' : 'in total'} />
      {trend.totals.workouts === 0 ? (
        <Notice message="No workouts in the last 7 days. Earlier ones are under All time." />
      ) : (
        <>
          <TrendChart trend={trend} measure="reps" />
          <TrendChart trend={trend} measure="kcal" />
        </>
      )}
    </View>
  );
}
