import { clamp } from '@/lib/numbers';
import type { HandsFree, PauseCause } from '@/types/handsFree';
import { limits } from '@/types/limits';
import type { LiveWorkout } from '@/types/workout';
import { LONGEST_REST_MS } from '../liveWorkout';
import { positionAt, stageAt, timeOf, type HandsFreeWorkout, type Stage } from './timeline';

// What can happen to a hands-free workout as it runs. A step that does not apply returns the workout itself.

const changed = (workout: HandsFreeWorkout, change: Partial<HandsFree>): HandsFreeWorkout => ({
  ...workout,
  handsFree: { ...workout.handsFree, ...change },
});

export const beginHandsFree = (workout: LiveWorkout): HandsFreeWorkout => ({
  ...workout,
  handsFree: { pauses: [], pause: null, lengthsMs: {}, reps: {}, announcedMs: -1 },
});

/** An interruption never replaces a pause that the trainee chose, since its end would resume the workout. */
export function pause(workout: HandsFreeWorkout, cause: PauseCause, now: number): HandsFreeWorkout {
  const held = workout.handsFree.pause;
  if (held) return cause === 'interruption' ? workout : changed(workout, { pause: { ...held, cause } });
  if (!stageAt(workout, now)) return workout;
  const atMs = positionAt(workout, now);
  // A set whose count-in is cut off here is counted in again afterwards.
  return changed(workout, { pause: { atMs, cause }, announcedMs: atMs });
}

export function resume(workout: HandsFreeWorkout, now: number): HandsFreeWorkout {
  const { pause: held, pauses } = workout.handsFree;
  if (!held) return workout;
  const lengthMs = now - timeOf(workout, held.atMs);
  return changed(workout, {
    pause: null,
    pauses: [...pauses, { atMs: held.atMs, lengthMs }],
    keptSets: undefined,
  });
}

function withTimeLeft(
  workout: HandsFreeWorkout,
  stage: Stage,
  leftMs: number,
  now: number,
): HandsFreeWorkout {
  const { lengthsMs, announcedMs } = workout.handsFree;
  const positionMs = positionAt(workout, now);
  return changed(workout, {
    lengthsMs: { ...lengthsMs, [stage.number]: positionMs + leftMs - stage.startMs },
    // Cues already passed are not repeated when they move. If the stage ends now, the next one's opening cue still plays.
    announcedMs: leftMs === 0 ? positionMs - 1 : Math.max(Math.min(announcedMs, positionMs), stage.startMs),
  });
}

/** `stageNumber` names the rest or warm-up, so a tap that comes after its end changes nothing. */
export function shiftWait(
  workout: HandsFreeWorkout,
  { stageNumber, seconds, now }: { stageNumber: number; seconds: number; now: number },
): HandsFreeWorkout {
  const stage = stageAt(workout, now);
  if (stage?.number !== stageNumber || stage.kind === 'set') return workout;
  const leftMs = stage.endMs - positionAt(workout, now) + seconds * 1000;
  return withTimeLeft(workout, stage, clamp(leftMs, { min: 0, max: LONGEST_REST_MS }), now);
}

/** Ends a rest, the warm-up or a set ahead of its time. */
export function endStage(
  workout: HandsFreeWorkout,
  { stageNumber, now }: { stageNumber: number; now: number },
): HandsFreeWorkout {
  const stage = stageAt(workout, now);
  return stage?.number === stageNumber ? withTimeLeft(workout, stage, 0, now) : workout;
}

/** Null takes the entry back. */
export function enterReps(
  workout: HandsFreeWorkout,
  { index, reps }: { index: number; reps: number | null },
): HandsFreeWorkout {
  const { [index]: _before, ...others } = workout.handsFree.reps;
  return changed(workout, {
    reps: reps === null ? others : { ...others, [index]: clamp(reps, limits.loggedReps) },
  });
}

export const keepSets = (workout: HandsFreeWorkout, count: number): HandsFreeWorkout =>
  changed(workout, { keptSets: clamp(count, { min: 1, max: workout.day.sets.length }) });

/** A cue has announced the moment at this time, so neither a notification nor a relaunch may repeat it. */
export function markAnnounced(workout: HandsFreeWorkout, at: number): HandsFreeWorkout {
  const announcedMs = positionAt(workout, at);
  const isNew = !workout.handsFree.pause && announcedMs > workout.handsFree.announcedMs;
  return isNew ? changed(workout, { announcedMs }) : workout;
}
