import type { ReactElement } from 'react';
import { useHandsFreeControls, useSetCount } from '@/hooks/useHandsFreeControls';
import { useIsTallScreen } from '@/hooks/useIsTallScreen';
import { useScreenAwake } from '@/hooks/useScreenAwake';
import { useAppSelector } from '@/hooks/useStore';
import { selectLockedHearing } from '@/store/handsFree/selectors';
import { repsFor } from '@/training/handsFree/review';
import { stageName, type HandsFreeWorkout, type Stage } from '@/training/handsFree/timeline';
import { dayTitle } from '@/training/wording';
import { MiniPlayer } from '../music/MiniPlayer';
import { SoundProblem } from '../music/SoundProblem';
import { NoVoiceNotice } from '../music/VoiceNotices';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Page } from '../ui/Page';
import { ProgressMarks } from '../ui/ProgressMarks';
import { Text } from '../ui/Text';
import { AlertAccessNotice } from '../workout/AlertAccessNotice';
import { RepStepper } from '../workout/RepStepper';
import { RestStepper } from '../workout/RestStepper';
import { TooSoonNotice } from '../workout/TooSoonNotice';
import { WorkoutBar } from '../workout/WorkoutBar';
import { SetFigure, WaitFigure } from './StageFigures';

interface Props {
  workout: HandsFreeWorkout;
  stage: Stage;
}

/** A hands-free workout as it runs. It makes no announcement to a screen reader, since it speaks for itself. */
export function RunningStage({ workout, stage }: Props): ReactElement {
  const { day, handsFree } = workout;
  useScreenAwake();
  const { pause, resume, shift, end, askToEnd, askToLeave } = useHandsFreeControls();
  const count = useSetCount(stage.set.index, repsFor(workout, stage.set));
  const hearing = useAppSelector(selectLockedHearing);
  const isSet = stage.kind === 'set';
  // A short screen gives its room to the figure first.
  const isTall = useIsTallScreen();
  const player = <MiniPlayer placement="workout" />;

  const footer = (
    <>
      {isTall && player}
      {isSet ? (
        <RepStepper fleeting count={count} labels={['Remove a rep', 'Add a rep']}>
          <Button fleeting kind="secondary" size="large" label="Log set" onPress={() => end(stage)} />
        </RepStepper>
      ) : (
        <RestStepper
          kind="secondary"
          skipLabel={stage.kind === 'rest' ? 'Skip rest' : 'Skip warm-up'}
          onShift={(seconds) => shift(stage, seconds)}
          onSkip={() => end(stage)}
        />
      )}
      <Button
        fleeting
        size="large"
        label={handsFree.pause ? 'Resume workout' : 'Pause workout'}
        onPress={handsFree.pause ? resume : pause}
      />
    </>
  );
  return (
    <Page dense step={stageName(workout, stage)} footer={footer}>
      <WorkoutBar title={dayTitle(day)} onEnd={() => void askToEnd(workout)} />
      {isTall && (
        <ProgressMarks label="Sets run" count={day.sets.length} current={stage.set.index} groupSize={1} />
      )}
      {handsFree.pause?.cause === 'interruption' && (
        <Notice
          tone="caution"
          message="Paused because the music stopped, as for a call or pulled headphones."
        />
      )}
      {isSet ? (
        <SetFigure workout={workout} stage={stage} count={count} onSubmit={() => end(stage)} />
      ) : (
        <WaitFigure workout={workout} stage={stage} />
      )}
      {!isTall && player}
      <SoundProblem />
      {stage.kind === 'warmUp' && (
        <>
          <TooSoonNotice at={workout.startedAt} />
          <Text variant="small" tone="quiet" className="text-center">
            {hearing}
          </Text>
          <NoVoiceNotice />
          <AlertAccessNotice />
        </>
      )}
      <Button kind="quiet" label="Leave hands-free" onPress={() => void askToLeave()} />
    </Page>
  );
}
