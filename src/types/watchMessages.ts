import { z } from 'zod';
import { idSchema, localDateSchema, wholeNumber } from './fields';
import { limits } from './limits';
import { planDaySchema } from './plan';
import { weightKgSchema } from './profile';

// The two messages between phone and watch. watch/apple/Messages.swift has the same fields.

/** Raise it for any new movement or band, so that an older watch app asks for an update and shows no wrong set. */
export const PROTOCOL_VERSION = 2;
/** Later versions have only added to this one, so its messages, sent or stored, are still read. */
export const OLDEST_PROTOCOL_VERSION = 1;

/** These keep a message well inside the 100 kB that a Wear OS data item holds. */
export const messageLimits = { days: 18, workouts: 20, storedIds: 60, characters: 100_000 };

/** Milliseconds since 1970, up to the last year that a backup can hold. */
const timeSchema = z.number().min(0).lt(Date.UTC(2200, 0));

export const envelopeSchema = z.object({ version: z.int() });
const headerSchema = z.object({
  version: wholeNumber({ min: OLDEST_PROTOCOL_VERSION, max: PROTOCOL_VERSION }),
  sentAt: timeSchema,
});

/** A day to train. The watch hands it back unchanged, so the phone needs no memory of what it sent. */
export const assignmentSchema = z.object({
  planId: idSchema,
  enrollmentId: idSchema,
  weightKg: weightKgSchema,
  day: planDaySchema,
});
export type Assignment = z.infer<typeof assignmentSchema>;

/** The wording comes along for the Apple Watch, which knows nothing of weeks or movements. */
export const comingDaySchema = z.object({
  assignment: assignmentSchema,
  title: z.string(),
  setLabels: z.array(z.string()),
});

/** Phone to watch. `days` starts at the day that is next once the `storedIds` workouts are counted. */
export const briefingSchema = headerSchema.extend({
  storedIds: z.array(idSchema),
  days: z.array(comingDaySchema),
});
export type Briefing = z.infer<typeof briefingSchema>;

export const doneSetSchema = z.object({
  reps: wholeNumber(limits.loggedReps),
  loggedAt: timeSchema,
  restTakenSec: z.int().min(0),
});
export type DoneSet = z.infer<typeof doneSetSchema>;

export const doneWorkoutSchema = z
  .object({
    id: idSchema.regex(/^\w+(-\w+)+$/, 'Expected letters and digits in groups, as in a UUID'),
    assignment: assignmentSchema,
    startedAt: timeSchema,
    localDate: localDateSchema.regex(/^(19[7-9]|2[01])/, 'Expected a year from 1970 to 2199'),
    sets: z.array(doneSetSchema).min(1),
  })
  .refine(({ sets, assignment }) => sets.length <= assignment.day.sets.length, {
    path: ['sets'],
    message: 'More sets are logged than planned',
  });
export type DoneWorkout = z.infer<typeof doneWorkoutSchema>;

/**
 * Watch to phone: the queue from its oldest workout on, so days cannot overtake each other.
 * Each workout is validated by itself, so that a damaged one holds up no other.
 */
export const reportSchema = headerSchema.extend({
  workouts: z.array(z.unknown()).max(messageLimits.workouts),
});
export type Report = z.infer<typeof reportSchema>;
