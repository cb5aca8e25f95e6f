import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppSelector } from '@/hooks/useStore';
import { selectLastSession } from '@/store/workout/selectors';
import { dateOfDay, dayNumber, toLocalDate } from '@/lib/calendar';
import { dayLengthMin } from '@/training/planDay';
import { daysUntilNext, isTooSoon, testedToday } from '@/training/recovery';
import { daysDone, type ActivePlan } from '@/training/enrollments';
import { dateText, dayTitle } from '@/training/wording';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { ProgressMarks } from '../ui/ProgressMarks';
import { TickLabel } from '../ui/Section';
import { SetPills } from '../ui/SetPills';
import { Text } from '../ui/Text';
import { TooSoonNotice } from '../workout/TooSoonNotice';

export function NextWorkoutCard({ active, now }: { active: ActivePlan; now: number }): ReactElement {
  const { plan, day, dayIndex } = active;
  const last = useAppSelector(selectLastSession);
  const test = useAppSelector(({ data }) => data.tests.at(-1));
  const today = toLocalDate(now);
  const wait = daysUntilNext(last, test, plan.daysPerWeek, today);
  const suggested = ['today', 'tomorrow'][wait] ?? dateText(dateOfDay(dayNumber(today) + wait), 'EEEE');
  const facts: [IconName, string][] = [
    ['clock', `About ${dayLengthMin(day)} min`],
    ['pause', `${day.restSec} s rests`],
    ['calendar', `Suggested: ${suggested}`],
  ];

  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <TickLabel>{plan.name}</TickLabel>
        <Text variant="small" tone="quiet">{`${daysDone(active)} of ${plan.days.length} days done`}</Text>
      </View>
      <ProgressMarks
        label="Days done"
        count={plan.days.length}
        current={dayIndex}
        groupSize={plan.daysPerWeek}
      />
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3 pt-1">
        <Text variant="title" aria-level={2}>
          {dayTitle(day)}
        </Text>
        {day.isTest && <Text variant="smallLabel">Final test</Text>}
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
      <TooSoonNotice at={now} />
      {testedToday(test, today) && !isTooSoon(last, now) && (
        <Notice message="You took your max test today. Starting tomorrow gives your arms time to recover." />
      )}
    </Card>
  );
}
