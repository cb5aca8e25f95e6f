import type { ReactElement } from 'react';
import { useTimeline } from '@/hooks/useTimeline';
import { stageAt, stageLeftSec, stageName, type HandsFreeWorkout } from '@/training/handsFree/timeline';
import { Countdown } from '../workout/Countdown';

/** The stage and its time left, for the passcode screen. */
export function StageCountdown({ workout }: { workout: HandsFreeWorkout }): ReactElement | null {
  const name = useTimeline(workout, (now) => {
    const stage = stageAt(workout, now);
    return stage && (workout.handsFree.pause ? 'Paused' : stageName(workout, stage));
  });
  const seconds = useTimeline(workout, (now) => stageLeftSec(workout, now));
  return name ? <Countdown label={name} seconds={seconds} /> : null;
}
