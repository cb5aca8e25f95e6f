import { useState } from 'react';
import { clamp } from '@/lib/numbers';
import { repCounted } from '@/store/workout/effects';
import { counterChanged } from '@/store/workout/rules';
import { pendingCounter, startingReps, type UpcomingSet } from '@/training/liveWorkout';
import { parseCount } from '@/training/typedInput';
import { limits } from '@/types/limits';
import type { Counter, LiveWorkout } from '@/types/workout';
import { useAppDispatch } from './useStore';

export interface RepCount {
  text: string;
  /** Undefined while the field is empty or wrong. */
  reps: number | undefined;
  error: string | undefined;
  type(text: string): void;
  choose(reps: number): void;
  step(by: number): void;
  /** The first tap is rep 1, whatever the counter showed. */
  tap(): void;
}

type Count = Omit<Counter, 'index'>;

/** Edits `count`. Text is shown as it was typed, until a button is used or `setKey` names another set. */
export function useCountEditor(
  count: Count | null,
  onChange: (count: Count | null) => void,
  setKey = '',
): RepCount {
  const dispatch = useAppDispatch();
  const [typed, setTyped] = useState<{ setKey: string; text: string } | null>(null);
  if (typed && typed.setKey !== setKey) setTyped(null);
  const text = typed?.text ?? String(count?.reps ?? '');
  const { value: reps, error } = parseCount(text, limits.loggedReps);
  const isTapping = count?.isTapping ?? false;

  function set(next: Count): void {
    setTyped(null);
    onChange({ ...next, reps: clamp(next.reps, limits.loggedReps) });
    dispatch(repCounted());
  }

  return {
    text,
    reps,
    error: text.trim() === '' ? undefined : error,
    type(entered) {
      const { value } = parseCount(entered, limits.loggedReps);
      setTyped({ setKey, text: entered });
      onChange(value === undefined ? null : { reps: value, isTapping: false });
    },
    choose: (chosen) => set({ reps: chosen, isTapping: false }),
    step: (by) => set({ reps: (reps ?? 0) + by, isTapping }),
    tap: () => set({ reps: isTapping ? (reps ?? 0) + 1 : 1, isTapping: true }),
  };
}

/** A count that lasts as long as its component. Null starts it empty. */
export function useRepCount(initial: number | null): RepCount {
  const [count, setCount] = useState(initial === null ? null : { reps: initial, isTapping: false });
  return useCountEditor(count, setCount);
}

/** The count of the set that is next. It is stored with the workout, so leaving or a restart keeps it. */
export function useLiveCount(workout: LiveWorkout, next: UpcomingSet): RepCount {
  const dispatch = useAppDispatch();
  const reps = startingReps(workout, next);
  return useCountEditor(
    pendingCounter(workout) ?? (reps === null ? null : { reps, isTapping: false }),
    (count) => dispatch(counterChanged(count && { ...count, index: next.index })),
    `${next.index} ${next.movement}`,
  );
}
