import type { ReactElement } from 'react';
import { useTimeline } from '@/hooks/useTimeline';
import { awaitsReview } from '@/training/handsFree/review';
import { stageAt, stagesOf, type HandsFreeWorkout } from '@/training/handsFree/timeline';
import { Review } from './Review';
import { RunningStage } from './RunningStage';

/** The default export, since Workout loads it on demand. */
export default function HandsFreeScreen({ workout }: { workout: HandsFreeWorkout }): ReactElement {
  const number = useTimeline(workout, (now) =>
    awaitsReview(workout, now) ? undefined : stageAt(workout, now)?.number,
  );
  const stage = stagesOf(workout).find((each) => each.number === number);
  return stage ? <RunningStage workout={workout} stage={stage} /> : <Review workout={workout} />;
}
