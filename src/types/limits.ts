export interface Range {
  min: number;
  max: number;
}

/** Every bound on training input, shared by the forms, storage and backups. */
export const limits = {
  weightKg: { min: 20, max: 400 },
  testReps: { min: 0, max: 100 },
  loggedReps: { min: 0, max: 200 },
  planNameLength: { min: 1, max: 40 },
  weeks: { min: 1, max: 12 },
  daysPerWeek: { min: 1, max: 5 },
  setsPerDay: { min: 1, max: 10 },
  targetReps: { min: 1, max: 50 },
  restSec: { min: 30, max: 300 },
} satisfies Record<string, Range>;
