import type { Step } from './step';

/** Format 1 called a workout's place among its enrollment's workouts a "turn". */
const withSequence = ({ turn, ...record }: Record<string, unknown>): object =>
  turn === undefined ? record : { ...record, sequence: turn };

export const v2Names: Step = {
  sessions: withSequence,
  enrollments: ({ turns, lastAnswer, ...enrollment }) => ({
    ...enrollment,
    ...(turns !== undefined && { workoutCount: turns }),
    ...(lastAnswer !== undefined && { lastAnswer: withSequence(lastAnswer as Record<string, unknown>) }),
  }),
};
