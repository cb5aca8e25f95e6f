import { router, useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsTallScreen } from '@/hooks/useIsTallScreen';
import { useNow } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useStore';
import { useWorkoutControls } from '@/hooks/useWorkoutControls';
import { MINUTE_MS, toLocalDate } from '@/lib/calendar';
import { dateText } from '@/lib/text';
import { selectGoalReachedBy } from '@/store/levels/selectors';
import { selectActivePlan, selectIsTraining } from '@/store/selectors';
import { selectFinalTest } from '@/store/workout/selectors';
import { CoachCard } from '../coach/CoachCard';
import { EstimateCard } from '../coach/EstimateCard';
import { NoPlanCard } from '../coach/NoPlanCard';
import { GoalReached } from '../goal/GoalReached';
import { HandsFreeHint, StartHandsFree } from '../handsFree/StartHandsFree';
import { FirstPullUpSteps } from '../ladder/FirstPullUpSteps';
import { Button, IconButton } from '../ui/Button';
import { Header } from '../ui/Header';
import { Page } from '../ui/Page';
import { FinalTestCard } from './FinalTestCard';
import { LifetimeFigures } from './LifetimeFigures';
import { NextWorkoutCard } from './NextWorkoutCard';
import { UnfinishedWorkoutCard } from './UnfinishedWorkoutCard';

/** What Home shows at any time: its cards, one main button, and the alternatives to that button. */
interface Layout {
  cards: ReactElement;
  main?: ReactElement;
  others?: ReactElement;
}

function useLayout(now: number): Layout {
  const active = useAppSelector(selectActivePlan);
  const finalTest = useAppSelector(selectFinalTest);
  const isTraining = useAppSelector(selectIsTraining);
  const isGoalReached = useAppSelector(selectGoalReachedBy) !== null;
  const { open, openLighter, finishPlan } = useWorkoutControls();

  if (isTraining) {
    return {
      cards: <UnfinishedWorkoutCard now={now} />,
      main: <Button size="large" label="Resume" onPress={open} />,
    };
  }
  if (!active) return { cards: isGoalReached ? <GoalReached /> : <NoPlanCard /> };
  if (finalTest && !finalTest.repeatChosen && active.day.isTest) {
    return {
      cards: <FinalTestCard active={active} />,
      main: <Button size="large" label="Finish plan" onPress={finishPlan} />,
      others: <Button kind="secondary" label="Repeat test" className="grow" onPress={open} />,
    };
  }
  return {
    cards: (
      <>
        {isGoalReached ? <GoalReached /> : <CoachCard />}
        <NextWorkoutCard active={active} now={now} />
        {finalTest && <Button kind="secondary" icon="flag" label="Finish plan" onPress={finishPlan} />}
      </>
    ),
    main: <Button size="large" label="Start" onPress={open} />,
    others: (
      <>
        <StartHandsFree />
        <Button kind="secondary" label="Lighter today" className="grow" onPress={openLighter} />
        {/* Later, the warm-up of each hands-free workout says it. */}
        {active.day.week === 1 && <HandsFreeHint />}
      </>
    ),
  };
}

export function HomeScreen(): ReactElement {
  const now = useNow(MINUTE_MS, useIsFocused());
  const today = toLocalDate(now);
  const { cards, main, others } = useLayout(now);
  // A short screen keeps only the main button in view.
  const isTall = useIsTallScreen();
  const othersRow = others && <View className="flex-row flex-wrap gap-2">{others}</View>;

  return (
    <Page
      inTabs
      dense
      footer={
        main && (
          <>
            {isTall && othersRow}
            {main}
          </>
        )
      }
    >
      <Header
        eyebrow={dateText(today, 'EEEE d MMMM')}
        title="Pull-Up Coach"
        actions={<IconButton icon="settings" label="Settings" onPress={() => router.navigate('/settings')} />}
      />
      {cards}
      {!isTall && othersRow}
      <FirstPullUpSteps />
      <EstimateCard />
      <LifetimeFigures today={today} />
    </Page>
  );
}
