import { useState } from 'react';
import { repCounted } from '@/store/workout/effects';
import { clamp } from '@/lib/numbers';
import { parseCount } from '@/training/typedInput';
import { limits } from '@/types/limits';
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

/** The reps of one set before they are logged. Null starts it empty, and a new `setIndex` starts it afresh. */
export function useRepCount(initial: number | null, setIndex: number): RepCount {
  const dispatch = useAppDispatch();
  const fresh = { setIndex, text: String(initial ?? ''), isCounting: false };
  const [count, setCount] = useState(fresh);
  if (count.setIndex !== setIndex) setCount(fresh);
  const { text, isCounting } = count;
  const { value: reps, error } = parseCount(text, limits.loggedReps);

  function set(next: number, counting: boolean): void {
    setCount({ setIndex, text: String(clamp(next, limits.loggedReps)), isCounting: counting });
    dispatch(repCounted());
  }

  return {
    text,
    reps,
    error: text.trim() === '' ? undefined : error,
    type: (typed) => setCount({ setIndex, text: typed, isCounting: false }),
    choose: (chosen) => set(chosen, false),
    step: (by) => set((reps ?? 0) + by, isCounting),
    tap: () => set(isCounting ? (reps ?? 0) + 1 : 1, true),
  };
}
