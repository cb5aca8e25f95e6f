import { logSet } from '@/training/liveWorkout';
import { briefingFrom } from '@/training/watch/briefing';
import {
  emptyWrist,
  finishOnWrist,
  startOnWrist,
  stepWorkout,
  takeBriefing,
  type Wrist,
} from '@/training/watch/wrist';
import { PROTOCOL_VERSION } from '@/types/watchMessages';
import { NOW } from '../logbooks';

export const briefingAt = (data, sentAt = NOW) => ({
  version: PROTOCOL_VERSION,
  sentAt,
  ...briefingFrom(data),
});

export const briefedWrist = (data) => takeBriefing(emptyWrist, briefingAt(data), NOW);

/** Trains the watch's next day. `reps` turns its targets into what was done, and may stop early. */
export function trainedOnWrist(
  wrist: Wrist,
  id: string,
  { at = NOW, reps = (targets: number[]) => targets } = {},
) {
  let next = startOnWrist(wrist, id, at);
  reps(next.workout?.day.sets ?? []).forEach((done, index) => {
    next = stepWorkout(next, (workout) => logSet(workout, index, done, at + (index + 1) * 150_000));
  });
  return finishOnWrist(next, at + 800_000);
}
