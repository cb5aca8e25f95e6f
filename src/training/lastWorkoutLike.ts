import type { LiveWorkout, Session } from '@/types/workout';

/** Two weeks of workouts at the most days that a plan can have. */
const LOOK_BACK = 10;

/**
 * The recent workout to set beside this one: the same day of its plan's week, or else the latest. Tests and
 * check-ins go only with their own kind, and lighter days with none.
 */
export function lastWorkoutLike(
  sessions: readonly Session[],
  { planId, day }: LiveWorkout,
): Session | undefined {
  if (day.lighter) return undefined;
  const ofItsKind = sessions
    .slice(-LOOK_BACK)
    .filter(
      ({ lighter, isTest, isCheckIn }) =>
        !lighter && !isTest === !day.isTest && !isCheckIn === !day.isCheckIn,
    );
  return (
    ofItsKind.findLast((session) => session.planId === planId && session.day === day.day) ?? ofItsKind.at(-1)
  );
}
