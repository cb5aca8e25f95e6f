import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { movements } from '@/data/movements';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsTallScreen } from '@/hooks/useIsTallScreen';
import { useLiveCount } from '@/hooks/useRepCount';
import { useRestLeft } from '@/hooks/useRestLeft';
import { useScreenAwake } from '@/hooks/useScreenAwake';
import { useWorkoutControls } from '@/hooks/useWorkoutControls';
import type { UpcomingSet } from '@/training/liveWorkout';
import { caloriesFor, repsIn } from '@/training/scoring';
import { dayTitle, kcalText, repsOf, setNumberText, setTitle } from '@/training/wording';
import type { LiveWorkout } from '@/types/workout';
import { MovementHelp } from '../movements/MovementHelp';
import { MiniPlayer } from '../music/MiniPlayer';
import { SoundProblem } from '../music/SoundProblem';
import { VoiceNotice } from '../music/VoiceNotices';
import { Page } from '../ui/Page';
import { Text } from '../ui/Text';
import { AlertAccessNotice } from './AlertAccessNotice';
import { Controls } from './Controls';
import { RestOver } from './GoBanner';
import { SafetyNotice, WarmUpNotice } from './OpeningNotices';
import { RepPad } from './RepPad';
import { RestRing } from './RestRing';
import { SetStrip } from './SetStrip';
import { WorkoutBar } from './WorkoutBar';

function effortSoFar({ sets, weightKg }: LiveWorkout): string {
  const reps = repsIn(sets);
  return `${repsOf(reps)} · about ${kcalText(caloriesFor(reps, weightKg))}`;
}

export function ActiveWorkout({ workout, next }: { workout: LiveWorkout; next: UpcomingSet }): ReactElement {
  useScreenAwake();
  const isTall = useIsTallScreen();
  const { askToEnd } = useWorkoutControls();
  const { rest, day } = workout;
  const isResting = useRestLeft(rest, (seconds) => seconds > 0);
  const count = useLiveCount(workout, next);
  const place = setNumberText(next, day.sets.length);
  // A day that mixes movements names each beside its drawing.
  const kind = [!day.movements && movements[next.movement].name, next.isMaxEffort && 'max effort'];
  const spoken = `${isResting ? 'Rest. Next is ' : ''}${setTitle(next, day.sets.length)}`;

  useAnnouncement(spoken);

  const overview = (
    <Fragment key="overview">
      <SetStrip workout={workout} />
      {next.index === 0 && <WarmUpNotice />}
    </Fragment>
  );
  // On a short screen the max-effort choices take the player's place above the buttons.
  const isPlayerInFooter = isTall || isResting || !next.isMaxEffort;
  const player = <MiniPlayer placement="workout" />;
  return (
    <Page
      dense
      step={spoken}
      footer={
        <Controls
          workout={workout}
          next={next}
          count={count}
          isResting={isResting}
          player={isPlayerInFooter && player}
        />
      }
    >
      <WorkoutBar
        title={day.lighter ? 'Lighter today' : dayTitle(day)}
        detail={effortSoFar(workout)}
        onEnd={askToEnd}
      />
      {next.index === 0 && <SafetyNotice day={day} />}
      {isTall && overview}
      <View role="status" className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="heading">{isResting ? 'Rest' : place}</Text>
        <Text variant="label" tone="second">
          {isResting ? `${place} is next` : kind.filter(Boolean).join(' · ')}
        </Text>
      </View>
      {rest && isResting ? (
        <>
          <RestRing rest={rest} />
          <AlertAccessNotice />
        </>
      ) : (
        <>
          {rest && <RestOver />}
          <RepPad count={count} day={day} index={next.index} toBeat={next.toBeat} />
        </>
      )}
      {!isPlayerInFooter && player}
      <SoundProblem />
      {next.index === 0 && <VoiceNotice />}
      <MovementHelp workout={workout} isResting={isResting} />
      {/* A short screen gives its room to the figure first. */}
      {!isTall && overview}
    </Page>
  );
}
