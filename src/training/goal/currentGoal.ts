import { GOAL_REPS } from '@/data/levels';
import { limits } from '@/types/limits';
import type { ChosenGoal, Profile } from '@/types/profile';

const GOAL_STEP = 5;

export interface Goal {
  /** `first` is the first pull-up, and `keep` holds a number that was reached. */
  kind: 'first' | 'reach' | 'keep';
  reps: number;
}

/** The next multiple of five. */
export const goalAbove = (max: number): number =>
  Math.min(limits.testReps.max, (Math.floor(max / GOAL_STEP) + 1) * GOAL_STEP);

/** `max` is the latest tested max. From 20 on, a goal that was reached gives way to the next. */
export function currentGoal(profile: Pick<Profile, 'goal'> | null, max: number): Goal {
  const chosen = profile?.goal;
  if (max === 0) return { kind: 'first', reps: 1 };
  if (chosen && (chosen.kind === 'keep' || max < chosen.reps)) return chosen;
  if (max >= limits.testReps.max) return { kind: 'keep', reps: max };
  return { kind: 'reach', reps: Math.max(GOAL_REPS, goalAbove(max)) };
}

/** "Road to 20", as a heading. */
export function goalTitle({ kind, reps }: Goal): string {
  if (kind === 'first') return 'Your first pull-up';
  return kind === 'keep' ? `Keeping ${reps}` : `Road to ${reps}`;
}

/** The goals on offer at this max, lowest first. The current one is always among them. */
export function goalChoices(current: Goal, max: number): ChosenGoal[] {
  const next = Math.max(GOAL_REPS, goalAbove(max));
  const targets = [next, goalAbove(next), ...(current.kind === 'reach' ? [current.reps] : [])];
  const kept = current.kind === 'keep' ? current.reps : max;
  return [
    ...(kept >= GOAL_REPS ? [{ kind: 'keep', reps: kept } as const] : []),
    ...[...new Set(targets)].filter((reps) => reps > max).map((reps) => ({ kind: 'reach', reps }) as const),
  ];
}
