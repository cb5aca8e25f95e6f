import { router, useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { useNow } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useStore';
import { useWorkoutControls } from '@/hooks/useWorkoutControls';
import { selectActivePlan } from '@/store/selectors';
import { toLocalDate } from '@/lib/calendar';
import { dateText } from '@/training/wording';
import { CoachCard } from '../coach/CoachCard';
import { NoPlanCard } from '../coach/NoPlanCard';
import { Button, IconButton } from '../ui/Button';
import { Header } from '../ui/Header';
import { Page } from '../ui/Page';
import { LifetimeFigures } from './LifetimeFigures';
import { NextWorkoutCard } from './NextWorkoutCard';
import { UnfinishedWorkoutCard } from './UnfinishedWorkoutCard';

export function HomeScreen(): ReactElement {
  const now = useNow(60_000, useIsFocused());
  const today = toLocalDate(now);
  const active = useAppSelector(selectActivePlan);
  const isTraining = useAppSelector(({ data }) => data.liveWorkout !== null);
  const { open } = useWorkoutControls();

  return (
    <Page
      inTabs
      dense
      footer={
        (active || isTraining) && (
          <Button size="large" label={isTraining ? 'Resume' : 'Start'} onPress={open} />
        )
      }
    >
      <Header
        eyebrow={dateText(today, 'EEEE d MMMM')}
        title="Pull-Up Coach"
        actions={<IconButton icon="settings" label="Settings" onPress={() => router.navigate('/settings')} />}
      />
      {isTraining ? (
        <UnfinishedWorkoutCard />
      ) : (
        <>
          <CoachCard />
          {active ? <NextWorkoutCard active={active} now={now} /> : <NoPlanCard />}
        </>
      )}
      <LifetimeFigures today={today} />
    </Page>
  );
}
