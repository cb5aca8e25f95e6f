import { z } from 'zod';
import { idSchema, instantSchema, wholeNumber } from './fields';
import { limits } from './limits';

/** `assisted` is with the feet on a box, and `band` is with a resistance band. */
export const movementSchema = z.enum(['pullup', 'negative', 'band', 'assisted', 'row', 'scapular']);
export type Movement = z.infer<typeof movementSchema>;

/** From the most help to the least. */
export const bandSchema = z.enum(['thick', 'medium', 'thin']);
export type Band = z.infer<typeof bandSchema>;

/** What the trainee has to train with, and has said that they can do. */
export const setupSchema = z.object({
  bands: z.array(bandSchema).max(bandSchema.options.length),
  /** A low bar or a sturdy table, for rows. */
  hasLowBar: z.boolean(),
  canHang: z.boolean(),
  canLower: z.boolean(),
});
export type Setup = z.infer<typeof setupSchema>;

/** How a round's weeks are laid out. `upkeep` holds a max with less work. */
export const patternSchema = z.enum(['standard', 'even', 'topSet', 'upkeep']);
export type Pattern = z.infer<typeof patternSchema>;

export const levelSchema = z.enum(['beginner', 'intermediate', 'advanced']);
export type Level = z.infer<typeof levelSchema>;

export const lowerSecSchema = wholeNumber({ min: 1, max: 30 });

export const planDaySchema = z.object({
  week: wholeNumber(limits.weeks),
  day: wholeNumber(limits.daysPerWeek),
  /** Target reps. The last is the minimum for the max-effort set. */
  sets: z.array(wholeNumber(limits.targetReps)).min(limits.setsPerDay.min).max(limits.setsPerDay.max),
  restSec: wholeNumber(limits.restSec),
  isTest: z.boolean(),
  /** One for each set. Absent when all are pull-ups. */
  movements: z.array(movementSchema).max(limits.setsPerDay.max).optional(),
  /** How long each of the day's negatives takes to lower. */
  lowerSec: lowerSecSchema.optional(),
  /** The band for the day's band-assisted sets. */
  band: bandSchema.optional(),
  /** Four light sets, then a max-effort set that is nearly fresh. It passes like any training day. */
  isCheckIn: z.boolean().optional(),
});
export type PlanDay = z.infer<typeof planDaySchema>;

/** What a built-in plan's remaining days were worked out from. */
const fitSchema = z.object({
  /** The tested max that the coach last took into account. */
  tested: wholeNumber(limits.testReps),
  /** The max that the targets suit. A chosen level or an accepted offer moves it away from `tested`. */
  max: wholeNumber(limits.testReps),
  /** Below 3 reps: week 1's rung on the ladder to a first pull-up. Easing a later week can take it below 0. */
  stage: wholeNumber({ min: -10, max: 30 }),
  /** Absent for `standard`. */
  pattern: patternSchema.optional(),
});
export type Fit = z.infer<typeof fitSchema>;

export const planSchema = z.object({
  id: idSchema,
  name: z.string().min(limits.planNameLength.min).max(limits.planNameLength.max),
  builtIn: z.boolean(),
  level: z.enum([...levelSchema.options, 'custom']),
  weeks: wholeNumber(limits.weeks),
  daysPerWeek: wholeNumber(limits.daysPerWeek),
  /** In training order. */
  days: z
    .array(planDaySchema)
    .min(1)
    .max(limits.weeks.max * limits.daysPerWeek.max),
  /** A deleted custom plan stays stored for the history that names it. */
  archived: z.boolean().optional(),
  fit: fitSchema.optional(),
});
export type Plan = z.infer<typeof planSchema>;

const offerKindSchema = z.enum(['refit', 'return', 'back', 'lighter', 'stuck', 'harder', 'test']);
export type OfferKind = z.infer<typeof offerKindSchema>;

const answerSchema = z.object({
  offer: offerKindSchema,
  accepted: z.boolean(),
  /** Workouts up to this turn are settled, and lead to no further offer. */
  sequence: z.int().min(0),
  at: instantSchema,
});

export const enrollmentSchema = z.object({
  id: idSchema,
  planId: idSchema,
  startedAt: instantSchema,
  currentWeek: wholeNumber(limits.weeks),
  currentDay: wholeNumber(limits.daysPerWeek),
  status: z.enum(['active', 'completed', 'abandoned']),
  completedAt: instantSchema.nullable(),
  /** How many workouts have counted toward it, deleted ones included. */
  workoutCount: z.int().min(0).default(0),
  /** The trainee's latest answer to the coach. */
  lastAnswer: answerSchema.optional(),
});
export type Enrollment = z.infer<typeof enrollmentSchema>;
