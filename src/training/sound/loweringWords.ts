import { beatAt } from '../coach/loweringCount';

/** A word of the count is wrong by the next second, so a late one is left out. */
export const COUNT_STALE_MS = 700;

export interface CountWord {
  /** From the start of the count. */
  atMs: number;
  words: string;
}

/** What is said through a set of negatives: "Step up", "Ready", the seconds, and at the very end "Done". */
export function loweringWords(reps: number, lowerSec: number): CountWord[] {
  const said: CountWord[] = [];
  for (let second = 0; ; second++) {
    const { phase, secondsLeft } = beatAt(second, reps, lowerSec);
    const atMs = second * 1000;
    if (phase === 'done') return [...said, { atMs, words: 'Done' }];
    const words = phase === 'lower' ? String(secondsLeft) : secondsLeft > 1 ? 'Step up' : 'Ready';
    if (words !== said.at(-1)?.words) said.push({ atMs, words });
  }
}
