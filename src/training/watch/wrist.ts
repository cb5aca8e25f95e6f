import { z } from 'zod';
import { wholeNumber } from '@/types/fields';
import { limits } from '@/types/limits';
import {
  briefingSchema,
  doneWorkoutSchema,
  messageLimits,
  PROTOCOL_VERSION,
  type Assignment,
  type Briefing,
  type Report,
} from '@/types/watchMessages';
import { liveWorkoutSchema, type LiveWorkout } from '@/types/workout';
import { beginWorkout, skipRest, startingReps, upcomingSet } from '../liveWorkout';
import { clamp } from '@/lib/numbers';
import { samePosition } from '../planDay';
import { followClockBack, lastActiveAt } from '../workoutTime';
import { sessionFrom, toDoneWorkout } from './doneWorkout';

// The watch's side of the protocol. A step that does not apply returns the state itself.

/** All that the watch keeps across a restart. */
export const wristSchema = z.object({
  briefing: briefingSchema.nullable(),
  workout: liveWorkoutSchema.nullable(),
  /** The rep counter, once it has been moved off the target. */
  counted: wholeNumber(limits.loggedReps).nullable(),
  /** Finished workouts that the phone has not confirmed, oldest first. */
  queue: z.array(doneWorkoutSchema),
});
export type Wrist = z.infer<typeof wristSchema>;

export const emptyWrist: Wrist = { briefing: null, workout: null, counted: null, queue: [] };

/** An older briefing is ignored, unless the one held is dated in the future: the clock was set back. */
export function takeBriefing(wrist: Wrist, briefing: Briefing, now: number): Wrist {
  const heldAt = wrist.briefing?.sentAt ?? -1;
  if (briefing.sentAt === heldAt || (briefing.sentAt < heldAt && heldAt <= now)) return wrist;
  return { ...wrist, briefing, queue: wrist.queue.filter(({ id }) => !briefing.storedIds.includes(id)) };
}

export const reportFrom = ({ queue }: Wrist, now: number): Report => ({
  version: PROTOCOL_VERSION,
  sentAt: now,
  workouts: queue.slice(0, messageLimits.workouts),
});

/** The day that the phone will make next once it has the queue. */
export function nextAssignment({ briefing, queue }: Wrist): Assignment | null {
  const coming = briefing?.days.map(({ assignment }) => assignment) ?? [];
  for (const done of queue) {
    const { enrollmentId, day } = done.assignment;
    const isCurrent = coming[0]?.enrollmentId === enrollmentId && samePosition(coming[0].day, day);
    if (isCurrent && sessionFrom(done).passed) coming.shift();
  }
  return coming[0] ?? null;
}

export function startOnWrist(wrist: Wrist, id: string, now: number): Wrist {
  const assignment = nextAssignment(wrist);
  if (wrist.workout || !assignment) return wrist;
  return { ...wrist, workout: beginWorkout({ id, startedAt: now, ...assignment }), counted: null };
}

/** A watch has no keypad, so max effort starts from its minimum and not from nothing. */
export function countedReps({ workout, counted }: Wrist): number {
  const next = workout && upcomingSet(workout);
  return counted ?? (next && (startingReps(workout, next) ?? next.targetReps)) ?? 0;
}

export const countRep = (wrist: Wrist, step: 1 | -1): Wrist => ({
  ...wrist,
  counted: clamp(countedReps(wrist) + step, limits.loggedReps),
});

/** Runs one of the workout's own steps. The counter starts afresh. */
export function stepWorkout(wrist: Wrist, step: (workout: LiveWorkout) => LiveWorkout): Wrist {
  const workout = wrist.workout && step(wrist.workout);
  return workout === wrist.workout ? wrist : { ...wrist, workout, counted: null };
}

/** A set logged in the future means that the clock was set back, which would freeze the rest. */
export function followClockOnWrist(wrist: Wrist, now: number): Wrist {
  const { workout } = wrist;
  const byMs = workout ? lastActiveAt(workout) - now : 0;
  return workout && byMs > 0 ? { ...wrist, workout: followClockBack(workout, { byMs, now }) } : wrist;
}

export const discardOnWrist = (wrist: Wrist): Wrist => ({ ...wrist, workout: null, counted: null });

/** Queues the logged sets, however few. */
export function finishOnWrist(wrist: Wrist, now: number): Wrist {
  if (!wrist.workout?.sets.length) return wrist;
  return { ...discardOnWrist(wrist), queue: [...wrist.queue, toDoneWorkout(skipRest(wrist.workout, now))] };
}
