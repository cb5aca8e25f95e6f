import { z } from 'zod';
import { answerSchema } from './coach';
import { idSchema, instantSchema, localDateSchema, wholeNumber } from './fields';
import { limits } from './limits';

/** `assisted` is with the feet on a box, and `band` is with a resistance band. */
export const movementSchema = z.enum(['pullup', 'negative', 'band', 'assisted', 'row', 'scapular']);
export type Movement = z.infer<typeof movementSchema>;

/** What a set shows. `standing` is the easier form of `assisted`, which only a swap leads to. */
export type Exercise = Movement | 'standing';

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

/** What a built-in day is for. `data/focuses.ts` names and explains each. */
const focusSchema = z.enum([
  'pulls',
  'control',
  'base',
  'practice',
  'volume',
  'heavy',
  'steady',
  'wave',
  'long',
  'pyramid',
  'shortRests',
  'upkeep',
  'checkIn',
  'peak',
  'rehearsal',
  'taper',
  'test',
]);
export type Focus = z.infer<typeof focusSchema>;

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
  focus: focusSchema.optional(),
});
export type PlanDay = z.infer<typeof planDaySchema>;

const ladderRepsSchema = wholeNumber({ min: 0, max: 20 });

/** The load of each easier movement, as the reps in its first set of a day. At 0 it is set aside for now. */
const ladderSchema = z.object({
  assisted: ladderRepsSchema.min(1),
  scapular: ladderRepsSchema,
  row: ladderRepsSchema,
  band: ladderRepsSchema,
  /** The band in use, if the trainee has one. */
  thickness: bandSchema.optional(),
  /** A whole day's negatives. */
  negative: wholeNumber({ min: 0, max: 10 }),
  lowerSec: lowerSecSchema,
  /** At a max of 1 or 2: how many more strict sets a day has than that max. */
  extraStrictSets: wholeNumber({ min: -2, max: 1 }),
});
export type Ladder = z.infer<typeof ladderSchema>;

/** What a built-in plan's remaining days were worked out from. */
const fitSchema = z.object({
  /** The tested max that the coach last took into account. */
  tested: wholeNumber(limits.testReps),
  /** The max that the targets suit. A chosen level or an accepted offer moves it away from `tested`. */
  max: wholeNumber(limits.testReps),
  /** Absent until the trainee's sets or answers have moved it from its start. */
  ladder: ladderSchema.optional(),
  /** A copy of the profile's. */
  setup: setupSchema.optional(),
  /** The trainee chose a level outside their own band, which the coach respects. */
  isLevelChosen: z.boolean().optional(),
  /** Later sets are smaller, and the day of short rests is less short. */
  tiresQuickly: z.boolean().optional(),
  /** Absent for `standard`. */
  pattern: patternSchema.optional(),
});
export type Fit = z.infer<typeof fitSchema>;

/** A change of targets that the coach made, or offered, after one workout. */
const adjustmentSchema = z.object({
  workoutId: idSchema,
  /** That workout's place in its enrollment, and its date. */
  sequence: z.int().min(0),
  localDate: localDateSchema,
  reason: z.string().max(500),
  isRaise: z.boolean(),
  fit: fitSchema,
  /** What it replaced. `days` run from the day that was next to the end. */
  before: z.object({
    level: levelSchema,
    fit: fitSchema,
    days: z.array(planDaySchema).max(limits.weeks.max * limits.daysPerWeek.max),
  }),
  wasSeen: z.boolean().optional(),
  /** The trainee kept the old targets. */
  wasRefused: z.boolean().optional(),
});
export type Adjustment = z.infer<typeof adjustmentSchema>;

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
  /** The last two, oldest first. */
  adjustments: z.array(adjustmentSchema).optional(),
});
export type Plan = z.infer<typeof planSchema>;

export const enrollmentSchema = z.object({
  id: idSchema,
  planId: idSchema,
  startedAt: instantSchema,
  /** Its place in the order of starting, which a wrong clock cannot upset. Those without one came first. */
  sequence: z.int().min(0).optional(),
  currentWeek: wholeNumber(limits.weeks),
  currentDay: wholeNumber(limits.daysPerWeek),
  status: z.enum(['active', 'completed', 'abandoned']),
  completedAt: instantSchema.nullable(),
  /** Days behind the trainee's place that were never trained: added to a custom plan, or left for an early test. */
  skippedDays: z
    .array(planDaySchema.pick({ week: true, day: true }))
    .max(limits.weeks.max * limits.daysPerWeek.max)
    .optional(),
  /** How many workouts have counted toward it, deleted ones included. */
  workoutCount: z.int().min(0).default(0),
  /** The trainee's latest answer to each kind of offer, oldest first. */
  answers: z.array(answerSchema).optional(),
});
export type Enrollment = z.infer<typeof enrollmentSchema>;
