import { router, useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { useNow } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useStore';
import { useWorkoutControls } from '@/hooks/useWorkoutControls';
import { selectRound } from '@/store/selectors';
import { toLocalDate } from '@/training/calendar';
import { dateText } from '@/training/wording';
import { CoachCard } from '../coach/CoachCard';
import { NoPlanCard } from '../coach/NoPlanCard';
import { Button, IconButton } from '../ui/Button';
import { Masthead } from '../ui/Masthead';
import { Page } from '../ui/Page';
import { LifetimeFigures } from './LifetimeFigures';
import { NextWorkoutCard } from './NextWorkoutCard';
import { UnfinishedWorkoutCard } from './UnfinishedWorkoutCard';

export function HomeScreen(): ReactElement {
  const now = useNow(60_000, useIsFocused());
  const today = toLocalDate(now);
  const round = useAppSelector(selectRound);
  const isTraining = useAppSelector(({ data }) => data.liveWorkout !== null);
  const { open } = useWorkoutControls();

  return (
    <Page
      inTabs
      dense
      footer={
        (round || isTraining) && (
          <Button size="large" label={isTraining ? 'Resume' : 'Start'} onPress={open} />
        )
      }
    >
      <Masthead
        eyebrow={dateText(today, 'EEEE d MMMM')}
        title="Pull-Up Coach"
        actions={<IconButton icon="settings" label="Settings" onPress={() => router.navigate('/settings')} />}
      />
      {isTraining ? (
        <UnfinishedWorkoutCard />
      ) : (
        <>
          <CoachCard />
          {round ? <NextWorkoutCard round={round} now={now} /> : <NoPlanCard />}
        </>
      )}
      <LifetimeFigures today={today} />
    </Page>
  );
}
