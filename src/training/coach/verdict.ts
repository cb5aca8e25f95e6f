import { countOf, listText } from '@/lib/text';
import type { Logbook } from '@/types/logbook';
import type { Session } from '@/types/workout';
import { activePlanOf, completedItsPlan } from '../enrollments';
import { samePosition } from '../planDay';
import { isShort, testResultOf } from '../scoring';
import { maxAtStart } from './results';

/** What a workout means for the plan. `repeat` is the only kind that asks anything of the trainee. */
export interface Verdict {
  kind: 'passed' | 'repeat' | 'neutral';
  title: string;
  detail: string | null;
}

function shortSetsText({ sets }: Session): string {
  const short = sets.flatMap((set, index) =>
    isShort(set) ? { number: index + 1, by: set.targetReps - set.actualReps } : [],
  );
  const numbers = short.map(({ number }) => number);
  return short.length === 1
    ? `Set ${numbers[0]} was ${countOf(short[0]?.by ?? 0, 'rep')} short.`
    : `Sets ${listText(numbers)} came up short.`;
}

export function verdictOn(book: Logbook, session: Session): Verdict {
  const { passed, lighter, endedEarly, sets, planName = 'your plan' } = session;
  const isPlanOver = completedItsPlan(book, session);
  const active = activePlanOf(book);
  const isRoundOpen = active !== null && active.enrollment.id === session.enrollmentId;
  const result = testResultOf(session);
  // A test of 55 meets the plan's 20, but is no success for someone who began at 60.
  const success = result !== null && result < maxAtStart(book, session) ? 'neutral' : 'passed';
  if (lighter)
    return {
      kind: 'neutral',
      title: 'Lighter day done',
      detail: 'It keeps your streak, and the full day stays next.',
    };
  if (passed) {
    const detail = isPlanOver ? `${planName} is complete.` : null;
    return { kind: success, title: 'Day passed', detail };
  }
  if (result !== null) {
    if (isPlanOver)
      return {
        kind: success,
        title: 'Plan finished',
        detail: 'The round is in your logbook, and custom plans are open.',
      };
    const warmUp = sets.slice(0, -1).some(isShort) ? 'A light set was short, but the result stands. ' : '';
    const choice = isRoundOpen ? 'Finish the plan to build on it, or take the test again another day.' : '';
    const detail = `${warmUp}${choice}`.trim() || null;
    return { kind: 'neutral', title: 'Test taken', detail };
  }

  const cause = endedEarly ? `You stopped after ${countOf(sets.length, 'set')}.` : shortSetsText(session);
  const hasGoneBack = isRoundOpen && !samePosition(active.day, session);
  const outlook =
    hasGoneBack && session.sequence > 0 ? 'You will build back up to this day.' : 'Every rep still counts.';
  return { kind: 'repeat', title: 'Day to repeat', detail: `${cause} ${outlook}` };
}
