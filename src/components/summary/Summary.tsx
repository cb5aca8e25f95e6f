import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { goHome } from '@/hooks/navigation';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useWorkoutControls } from '@/hooks/useWorkoutControls';
import { selectActivePlan } from '@/store/selectors';
import { testRepeatChosen, workoutReopened } from '@/store/workout/rules';
import { testResultOf } from '@/training/scoring';
import { dayTitle } from '@/training/wording';
import type { Session } from '@/types/workout';
import { FinalTestResult } from '../coach/FinalTestResult';
import { MiniPlayer } from '../music/MiniPlayer';
import { ReminderOffer } from '../reminders/ReminderOffer';
import { FirstPullUpSteps } from '../ladder/FirstPullUpSteps';
import { ShareButton } from '../share/ShareButton';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Header } from '../ui/Header';
import { Page } from '../ui/Page';
import { SessionFigures, SetResults } from './SessionReport';
import { Verdict } from './Verdict';
import { WhatIsNext } from './WhatIsNext';
import { WorkoutResult } from './WorkoutResult';

/** Lets the result be drawn first, and what lies below it a moment later. */
function InNextRender({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}

export function Summary({ session }: { session: Session }): ReactElement {
  useAnnouncement('Summary');
  const dispatch = useAppDispatch();
  const { finishPlan } = useWorkoutControls();
  const active = useAppSelector(selectActivePlan);
  const canUndo = useAppSelector(({ data }) => data.reopenPoint?.workout.id === session.id);
  const isFinalTest = testResultOf(session) !== null;
  const mustChoose = isFinalTest && active?.enrollment.id === session.enrollmentId && active.day.isTest;
  // The finished round's card has the main action: the goal's page, or the next round.
  const leadsOn = isFinalTest && !active;
  const repeatTest = (): void => {
    dispatch(testRepeatChosen());
    goHome();
  };

  return (
    <Page
      dense
      footer={
        <>
          <MiniPlayer placement="summary" />
          {mustChoose && (
            <View className="flex-row flex-wrap gap-2">
              <Button kind="secondary" label="Repeat test" className="grow" onPress={repeatTest} />
              <Button label="Finish plan" className="grow" onPress={finishPlan} />
            </View>
          )}
          <View className="flex-row flex-wrap gap-2">
            <ShareButton session={session} />
            <Button
              kind={mustChoose || leadsOn ? 'secondary' : 'primary'}
              label="Done"
              className="grow"
              onPress={goHome}
            />
          </View>
        </>
      }
    >
      <Header
        eyebrow={dayTitle(session)}
        title="Summary"
        actions={
          canUndo && (
            <Button
              kind="quiet"
              icon="corner-up-left"
              label="Undo"
              className="-mr-2"
              onPress={() => dispatch(workoutReopened())}
            />
          )
        }
      />
      {isFinalTest && <FinalTestResult session={session} />}
      <Card>
        {!isFinalTest && <WorkoutResult session={session} />}
        <Verdict session={session} />
      </Card>
      <InNextRender>
        {active && !isFinalTest && <WhatIsNext active={active} workoutId={session.id} />}
        <FirstPullUpSteps session={session} />
        <SessionFigures session={session} />
        <SetResults session={session} />
        <ReminderOffer session={session} />
      </InNextRender>
    </Page>
  );
}
