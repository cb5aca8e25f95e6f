import type { LiveWorkout, Session } from '@/types/workout';
import { movementAt } from './planDay';
import { movementOf } from './sets';

/** Two weeks of workouts at the most days that a plan can have. */
const LOOK_BACK = 10;

/**
 * The recent workout to set beside this one: the same day of its plan's week, or else the latest. Tests and
 * check-ins go only with their own kind, and lighter days and the taper with none. The movements must match.
 */
export function lastWorkoutLike(
  sessions: readonly Session[],
  { planId, day }: LiveWorkout,
): Session | undefined {
  if (day.lighter || day.focus === 'taper') return undefined;
  const ofItsKind = sessions
    .slice(-LOOK_BACK)
    .filter((session) => session.planId === planId && !session.lighter && !session.endedEarly)
    .filter(({ isTest, isCheckIn }) => !isTest === !day.isTest && !isCheckIn === !day.isCheckIn)
    .filter(({ sets }) => sets.every((set) => movementOf(set) === movementAt(day, set.index)));
  return ofItsKind.findLast((session) => session.day === day.day) ?? ofItsKind.at(-1);
}
