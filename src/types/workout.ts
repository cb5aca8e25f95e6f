import { z } from 'zod';
import { idSchema, instantSchema, localDateSchema, wholeNumber } from './fields';
import { limits } from './limits';
import { enrollmentSchema, movementSchema, planDaySchema } from './plan';
import { weightKgSchema } from './profile';

const setLogSchema = z.object({
  index: wholeNumber({ min: 0, max: limits.setsPerDay.max }),
  targetReps: wholeNumber(limits.targetReps),
  actualReps: wholeNumber(limits.loggedReps),
  /** The rest that followed this set. */
  restTakenSec: z.int().min(0),
  /** Absent for a pull-up. */
  movement: movementSchema.optional(),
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
  localDate: localDateSchema,
  weightKg: weightKgSchema,
  isTest: z.boolean().optional(),
  endedEarly: z.boolean().optional(),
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

export const liveWorkoutSchema = z
  .object({
    id: idSchema,
    planId: idSchema,
    enrollmentId: idSchema,
    /** A copy, so that changing the plan never changes a workout under way. */
    day: planDaySchema,
    startedAt: z.number(),
    localDate: localDateSchema,
    weightKg: weightKgSchema,
    sets: z.array(setLogSchema.extend({ loggedAt: z.number() })),
    /** Stays set after it runs out, until the next set is logged. */
    rest: restSchema.nullable(),
  })
  .refine(({ sets, day }) => sets.length <= day.sets.length, 'More sets are logged than planned');
export type LiveWorkout = z.infer<typeof liveWorkoutSchema>;

/** How things stood just before the latest workout was filed, for Undo on its Summary. */
export const reopenPointSchema = z.object({
  workout: liveWorkoutSchema,
  enrollment: enrollmentSchema.nullable(),
});
export type ReopenPoint = z.infer<typeof reopenPointSchema>;
