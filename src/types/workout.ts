import { z } from 'zod';
import { idSchema, instantSchema, localDateSchema, wholeNumber } from './fields';
import { handsFreeSchema } from './handsFree';
import { limits } from './limits';
import {
  bandSchema,
  enrollmentSchema,
  lowerSecSchema,
  movementSchema,
  planDaySchema,
  planSchema,
} from './plan';
import { weightKgSchema } from './profile';

const setIndexSchema = wholeNumber({ min: 0, max: limits.setsPerDay.max });

const setLogSchema = z.object({
  index: setIndexSchema,
  targetReps: wholeNumber(limits.targetReps),
  actualReps: wholeNumber(limits.loggedReps),
  /** The rest that followed this set. */
  restTakenSec: z.int().min(0),
  /** Absent for a pull-up. Read it with `movementOf`. */
  movement: movementSchema.optional(),
  /** Only on a band-assisted set. */
  band: bandSchema.optional(),
  /** A foot-assisted set that was done as standing pulls. Read it with `exerciseOf`. */
  isStanding: z.boolean().optional(),
  /** The movement that was planned, if an easier one took its place. */
  swappedFrom: movementSchema.optional(),
});
export type SetLog = z.infer<typeof setLogSchema>;

export const sessionSchema = z.object({
  id: idSchema,
  planId: idSchema,
  week: wholeNumber(limits.weeks),
  day: wholeNumber(limits.daysPerWeek),
  startedAt: instantSchema,
  endedAt: instantSchema.nullable(),
  sets: z.array(setLogSchema).max(limits.setsPerDay.max),
  totalReps: z.int().min(0),
  kcal: z.number().min(0),
  passed: z.boolean(),
  source: z.enum(['phone', 'watch']),
  state: z.enum(['inProgress', 'done', 'discarded']),
  enrollmentId: idSchema.nullable(),
  /** Its place among its enrollment's workouts, from 1, whatever the clock said. 0 if it did not count. */
  sequence: z.int().min(0),
  /** The date of its first logged set, where the trainee was. */
  localDate: localDateSchema,
  weightKg: weightKgSchema,
  /** The plan's name on the day, since a plan can be refitted to another level or renamed. */
  planName: planSchema.shape.name.optional(),
  /** How long each negative took to lower. */
  lowerSec: lowerSecSchema.optional(),
  /** Only when the workout lay open for part of the time from start to end. Read it with `durationSec`. */
  trainingSec: z.int().min(0).optional(),
  isTest: z.boolean().optional(),
  isCheckIn: z.boolean().optional(),
  endedEarly: z.boolean().optional(),
  /** A reduced workout with no max-effort set. It neither passes nor fails its day. */
  lighter: z.boolean().optional(),
  /** Entered after the fact, so its time of day and its rests are assumed. */
  addedLater: z.boolean().optional(),
  /** On a final test: the trainee chose to take it again rather than finish the plan. */
  repeatChosen: z.boolean().optional(),
  /** On a final test that the workouts contradicted: whether the trainee wants the coach to go by it. */
  isTrusted: z.boolean().optional(),
});
/** A finished workout. */
export type Session = z.infer<typeof sessionSchema>;

/** Times are milliseconds since 1970, so a rest outlasts a suspended or killed app. */
const restSchema = z.object({
  startedAt: z.number(),
  endsAt: z.number(),
  /** A cue has announced its end, so no notification should. */
  announced: z.boolean(),
});
export type Rest = z.infer<typeof restSchema>;

const workoutDaySchema = planDaySchema.extend({
  lighter: z.boolean().optional(),
  /** The foot-assisted sets that were swapped for standing pulls. */
  standingSets: z.array(setIndexSchema).max(limits.setsPerDay.max).optional(),
});
/** A plan's day, or the lighter version of one. */
export type WorkoutDay = z.infer<typeof workoutDaySchema>;

const liveSetSchema = setLogSchema.extend({ loggedAt: z.number() });
export type LiveSet = z.infer<typeof liveSetSchema>;

/** Reps that were counted or typed for the set at `index`, and not yet logged. */
const counterSchema = z.object({
  index: setIndexSchema,
  reps: wholeNumber(limits.loggedReps),
  /** The trainee is counting rep by rep, so the next tap adds one. */
  isTapping: z.boolean(),
});
export type Counter = z.infer<typeof counterSchema>;

/** A set taken back with Undo, and the rest that was running after it. */
const undoneSetSchema = z.object({ set: liveSetSchema, rest: restSchema.nullable(), undoneAt: z.number() });
export type UndoneSet = z.infer<typeof undoneSetSchema>;

export const liveWorkoutSchema = z
  .object({
    id: idSchema,
    planId: idSchema,
    enrollmentId: idSchema,
    planName: planSchema.shape.name.optional(),
    /** A copy, so that changing the plan never changes a workout under way. */
    day: workoutDaySchema,
    /** The day before any of its sets was swapped for an easier movement. */
    plannedDay: workoutDaySchema.optional(),
    startedAt: z.number(),
    localDate: localDateSchema,
    weightKg: weightKgSchema,
    sets: z.array(liveSetSchema),
    /** Stays set after it runs out, until the next set is logged. */
    rest: restSchema.nullable(),
    /** While it is set, no set is logged. */
    handsFree: handsFreeSchema.optional(),
    /** The coach's prediction for the max-effort set, made at the start. */
    toBeat: wholeNumber(limits.loggedReps).optional(),
    counter: counterSchema.optional(),
    undone: z.array(undoneSetSchema).max(limits.setsPerDay.max).optional(),
  })
  .refine(({ sets, day }) => sets.length <= day.sets.length, 'More sets are logged than planned');
export type LiveWorkout = z.infer<typeof liveWorkoutSchema>;

/** How things stood just before the latest workout was filed, for Undo on its Summary. */
export const reopenPointSchema = z.object({
  workout: liveWorkoutSchema,
  enrollment: enrollmentSchema.nullable(),
});
export type ReopenPoint = z.infer<typeof reopenPointSchema>;
