import { nanoid } from '@reduxjs/toolkit';
import { useState, type ReactElement } from 'react';
import { backToHistory, goHome } from '@/hooks/navigation';
import { showToast } from '@/hooks/overlays';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { dateOfDay, dayNumber, toLocalDate } from '@/lib/calendar';
import { dateText } from '@/lib/text';
import { pastWorkoutAdded } from '@/store/history/rules';
import { selectActivePlan, selectIsTraining } from '@/store/selectors';
import type { ActivePlan } from '@/training/enrollments';
import { movementAt } from '@/training/planDay';
import { isMaxEffortSet } from '@/training/sets';
import { dayTitle } from '@/training/wording';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Header } from '../ui/Header';
import { Page } from '../ui/Page';
import { Text } from '../ui/Text';
import { DateField, usePastDate } from './DateField';
import { RepsFields, useRepsForm } from './RepsFields';

const EYEBROW = 'Add a past workout';

function AddWorkoutForm({ active: { plan, day } }: { active: ActivePlan }): ReactElement {
  const dispatch = useAppDispatch();
  const [id] = useState(() => nanoid());
  const [yesterday] = useState(() => dateOfDay(dayNumber(toLocalDate(Date.now())) - 1));
  const date = usePastDate(yesterday);
  // A final test's target is its goal, which must not be taken for the result.
  const form = useRepsForm(
    day.sets.map((reps, index) => (day.isTest && isMaxEffortSet(day, index) ? null : reps)),
  );
  const leave = useDiscardGuard(form.hasChanges || date.date !== yesterday);

  function save(): void {
    const reps = form.read();
    if (!reps || date.value === undefined) return;
    dispatch(pastWorkoutAdded({ id, localDate: date.value, reps, now: Date.now() }));
    showToast({ message: `Workout added on ${dateText(date.value, 'EEEE d MMMM')}.` });
    leave(backToHistory);
  }

  const sets = day.sets.map((targetReps, index) => ({
    targetReps,
    movement: movementAt(day, index),
    band: day.band,
  }));
  return (
    <Page dense footer={<Button label="Save workout" onPress={save} />}>
      <Header eyebrow={EYEBROW} title={dayTitle(day)} subtitle={plan.name} onBack={backToHistory} />
      <Card>
        <DateField field={date} />
      </Card>
      <Text variant="small" tone="second">
        {day.isTest
          ? 'The light sets are filled in at their targets. Enter your test as the last set.'
          : 'The sets are filled in at their targets. Change any that went differently, above all the last.'}
      </Text>
      <RepsFields workout={{ sets, isTest: day.isTest }} form={form} onSubmit={save} />
    </Page>
  );
}

export function AddWorkoutScreen(): ReactElement {
  // The plan moves on with the save, while this screen is still sliding away.
  const [active] = useState(useAppSelector(selectActivePlan));
  const isTraining = useAppSelector(selectIsTraining);
  if (active && !isTraining) return <AddWorkoutForm active={active} />;
  return (
    <Page>
      <Header
        eyebrow={EYEBROW}
        title={isTraining ? 'A workout is open' : 'No active plan'}
        onBack={backToHistory}
      />
      <EmptyState
        icon="calendar"
        message={`A past workout is your plan's next day, so first ${isTraining ? 'save or discard the one that is open' : 'start a plan'}.`}
      >
        <Button label="Go to Home" onPress={goHome} />
      </EmptyState>
    </Page>
  );
}
