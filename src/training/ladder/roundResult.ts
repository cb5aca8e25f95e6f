import { countOf } from '@/lib/text';
import type { Setup } from '@/types/plan';
import type { Session } from '@/types/workout';
import { effortRise } from './effort';
import { ladderFigures, type Figure } from './progress';
import { roundOf, stepsTaken } from './steps';

export interface RoundResult {
  /** `unclear` has new steps, which the max-effort sets do not bear out as strength. */
  kind: 'stronger' | 'unclear' | 'level';
  headline: string;
  meaning: string;
  figures: Figure[];
}

/** What a round that ended without a strict rep has to show. */
export function ladderResult(sessions: readonly Session[], final: Session, setup: Setup): RoundResult {
  const { round, earlier } = roundOf(sessions, final);
  const from = stepsTaken(earlier, setup).length;
  const steps = stepsTaken([...earlier, ...round], setup);
  const to = steps.length;
  const figures = ladderFigures(round, earlier);
  const rise = effortRise(round, earlier);
  if (to === from) {
    const meaning =
      'No set beat your best, and your max-effort sets show no clear rise. Many rounds end level.';
    return { kind: 'level', headline: `Step ${to}, the same as before`, meaning, figures };
  }
  const headline = `Step ${to}, up from ${from}`;
  if (rise.isClear) {
    const meaning = `Your max-effort sets rose by ${countOf(rise.reps, 'rep')} on average, a sign of more strength.`;
    return { kind: 'stronger', headline, meaning, figures };
  }
  const meaning = steps.slice(from).some(({ kind }) => kind !== 'effort')
    ? 'You set new bests. Like for like, your max-effort sets show no clear rise yet.'
    : 'Your max-effort sets edged up, though by too little to be sure of more strength.';
  return { kind: 'unclear', headline, meaning, figures };
}
