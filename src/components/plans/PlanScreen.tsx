import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { goHome, leaveScreen } from '@/hooks/navigation';
import { usePlanActivation } from '@/hooks/usePlanActivation';
import { useAppSelector } from '@/hooks/useStore';
import { groupDigits } from '@/lib/text';
import { selectCoachBook, selectLevelPlans } from '@/store/coach/selectors';
import { selectActivePlan } from '@/store/selectors';
import { markedDays, unmarked } from '@/training/coach/dayMarks';
import { daysDone } from '@/training/enrollments';
import { contentText } from '@/training/fitting/planWording';
import { sum } from '@/lib/numbers';
import { dayLengthSec } from '@/training/planDay';
import type { ActivePlan } from '@/training/enrollments';
import type { Logbook } from '@/types/logbook';
import { levelSchema, type Level, type Plan } from '@/types/plan';
import { GuideList } from '../movements/GuideList';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Header } from '../ui/Header';
import { Page } from '../ui/Page';
import { StatTiles } from '../ui/StatTiles';
import { Text } from '../ui/Text';
import { WeekList } from './WeekList';

/** A level stands for the active plan at that level, or else for the plan that activating it would give. */
function planFor(
  id: string,
  book: Logbook,
  active: ActivePlan | null,
  fresh: Record<Level, Plan>,
): Plan | undefined {
  const level = levelSchema.safeParse(id).data;
  if (!level) return book.plans.find((plan) => plan.id === id && !plan.archived);
  return active?.plan.level === level ? active.plan : fresh[level];
}

export function PlanScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const book = useAppSelector(selectCoachBook);
  const current = useAppSelector(selectActivePlan);
  const { askToActivate } = usePlanActivation();
  const fresh = useAppSelector(selectLevelPlans);
  const plan = book.profile && planFor(id, book, current, fresh);
  if (!plan) {
    return (
      <Page>
        <Header eyebrow="Plans" title="No such plan" onBack={leaveScreen} />
        <EmptyState icon="list" message="This plan is not on this device.">
          <Button label="Go to Home" onPress={goHome} />
        </EmptyState>
      </Page>
    );
  }

  const active = current?.plan.id === plan.id ? current : null;
  const { days, weeks, builtIn, fit } = plan;
  const activate = (): void => void askToActivate(plan);
  return (
    <Page footer={!active && <Button label="Activate this plan" onPress={activate} />}>
      <Header
        eyebrow={active ? 'Active plan' : builtIn ? 'Built-in plan' : 'Your own plan'}
        title={plan.name}
        onBack={leaveScreen}
        actions={
          !builtIn && (
            <Button
              label="Edit"
              icon="edit-2"
              kind="secondary"
              onPress={() => router.push({ pathname: '/plan-editor', params: { id: plan.id } })}
            />
          )
        }
      />
      <View className="gap-3">
        <StatTiles
          stats={[
            { label: 'Days', value: active ? `${daysDone(active)}/${days.length}` : String(days.length) },
            {
              label: 'Reps',
              value: groupDigits(
                sum(days.flatMap(({ sets, isTest }) => (isTest ? sets.slice(0, -1) : sets))),
              ),
            },
            { label: 'A week', value: `${Math.round(sum(days.map(dayLengthSec)) / weeks / 60)} min` },
          ]}
        />
        <Text variant="small" tone="second">
          {`${fit ? `${contentText(fit.max)} ` : ''}On each day's last set, marked +, do as many as you can.`}
        </Text>
      </View>
      <WeekList days={active ? markedDays(active, book.sessions) : unmarked(days)} />
      <GuideList days={days} />
      {active && <Button label="Restart from day 1" icon="rotate-ccw" kind="secondary" onPress={activate} />}
    </Page>
  );
}
