import type { ReactElement } from 'react';
import { useClockValue } from '@/hooks/useClockValue';
import { stageAt, stageLeftSec, stageName, type HandsFreeWorkout } from '@/training/handsFree/timeline';
import { Countdown } from '../workout/Countdown';

/** The stage and its time left, for the passcode screen. */
export function StageCountdown({ workout }: { workout: HandsFreeWorkout }): ReactElement | null {
  const name = useClockValue((now) => {
    const stage = stageAt(workout, now);
    return stage && (workout.handsFree.pause ? 'Paused' : stageName(workout, stage));
  });
  const seconds = useClockValue((now) => stageLeftSec(workout, now));
  return name ? <Countdown label={name} seconds={seconds} /> : null;
}
