import type { ReactElement } from 'react';
import { useRestLeft } from '@/hooks/useRestLeft';
import { useAppSelector } from '@/hooks/useStore';
import { selectLiveWorkout } from '@/store/selectors';
import { isHandsFree } from '@/training/handsFree/timeline';
import { StageCountdown } from '../handsFree/StageCountdown';
import { Countdown } from '../workout/Countdown';

export function RestCountdown(): ReactElement | null {
  const workout = useAppSelector(selectLiveWorkout);
  const rest = workout?.rest ?? null;
  const secondsLeft = useRestLeft(rest, (seconds) => seconds);
  if (isHandsFree(workout)) return <StageCountdown workout={workout} />;
  return rest && <Countdown label={secondsLeft > 0 ? 'Rest' : 'Rest is over'} seconds={secondsLeft} />;
}
