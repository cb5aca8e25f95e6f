import type { ReactElement } from 'react';
import { View } from 'react-native';
import { focuses } from '@/data/focuses';
import { useAppSelector } from '@/hooks/useStore';
import { useSuggestedDay } from '@/hooks/useSuggestedDay';
import { toLocalDate } from '@/lib/calendar';
import { selectPastTests } from '@/store/selectors';
import { selectLastSession } from '@/store/workout/selectors';
import { daysDone, skippedIndexes, type ActivePlan } from '@/training/enrollments';
import { dayLengthMin } from '@/training/planDay';
import { testedToday } from '@/training/restDays';
import { dayTitle } from '@/training/wording';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { ProgressMarks } from '../ui/ProgressMarks';
import { TickLabel } from '../ui/Section';
import { SetPills } from '../ui/SetPills';
import { Text } from '../ui/Text';

export function NextWorkoutCard({ active, now }: { active: ActivePlan; now: number }): ReactElement {
  const { plan, day, dayIndex } = active;
  const last = useAppSelector(selectLastSession);
  const test = useAppSelector(selectPastTests).at(-1);
  const today = toLocalDate(now);
  const suggested = useSuggestedDay(active, today);
  const isDone = last?.localDate === today;
  const focus = day.focus && focuses[day.focus];
  const focusName = focus?.name ?? (day.isTest && focuses.test.name);
  const facts: [IconName, string][] = [
    ['clock', `About ${dayLengthMin(day)} min`],
    ['pause', `${day.restSec} s rests`],
    ['calendar', `Suggested: ${suggested}`],
  ];

  return (
    <Card>
      {isDone && <Notice tone="passed" message="Today is done. Rest builds strength." />}
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <TickLabel>{plan.name}</TickLabel>
        <Text variant="small" tone="quiet">{`${daysDone(active)} of ${plan.days.length} days done`}</Text>
      </View>
      <ProgressMarks
        label="Days done"
        count={plan.days.length}
        current={dayIndex}
        skipped={skippedIndexes(active)}
        groupSize={plan.daysPerWeek}
      />
      <View className="gap-0.5 pt-1">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant="title" aria-level={2}>
            {dayTitle(day)}
          </Text>
          {focusName && <Text variant="smallLabel">{focusName}</Text>}
        </View>
        {focus && (
          <Text variant="small" tone="second">
            {focus.purpose}
          </Text>
        )}
      </View>
      <SetPills day={day} />
      <View className="flex-row flex-wrap gap-x-4 gap-y-1">
        {facts.map(([icon, fact]) => (
          <View key={icon} className="max-w-full flex-row items-center gap-1.5">
            <Icon name={icon} size={14} tone="quiet" />
            <Text variant="small" tone="second" className="shrink">
              {fact}
            </Text>
          </View>
        ))}
      </View>
      {testedToday(test, today) && !isDone && (
        <Notice message="You took your max test today. Starting tomorrow gives your arms time to recover." />
      )}
    </Card>
  );
}
