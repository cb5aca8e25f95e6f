import { countOf } from '@/lib/text';
import type { Setup } from '@/types/plan';
import type { Session } from '@/types/workout';
import { testResultOf } from '../scoring';
import { effortRise } from './effort';
import { FIRST_LOWER_SEC } from './ladder';
import { marks, type Milestone } from './milestones';
import { bestBandSet, isBetterBandSet, ladderBests, type LadderBests } from './progress';

// A step is anything that the trainee could not show before. Steps are as fine as the log and have no top, so no
// gain falls between two of them.

export interface Step {
  kind: Milestone['kind'] | 'effort';
  label: string;
  /** Absent for what the trainee said, or showed in a try. */
  sessionId?: string;
}

function newBests(before: LadderBests, after: LadderBests): Step[] {
  const steps: Step[] = (['assisted', 'scapular', 'row'] as const)
    .filter((kind) => after[kind] > before[kind])
    .map((kind) => ({ kind, label: marks.reps(kind, after[kind]) }));
  if (after.lowerSec > before.lowerSec) steps.push({ kind: 'negative', label: marks.lower(after.lowerSec) });
  const band = bestBandSet(after);
  if (band && isBetterBandSet(band, bestBandSet(before)))
    steps.push({ kind: 'band', label: marks.band(band.band, band.reps) });
  return steps;
}

/** The workouts of a final test's round up to that test, and all before them. */
export function roundOf(
  sessions: readonly Session[],
  final: Session,
): { round: Session[]; earlier: Session[] } {
  const upTo = sessions.slice(0, sessions.findIndex(({ id }) => id === final.id) + 1);
  const start = Math.max(
    0,
    upTo.findIndex(({ enrollmentId }) => enrollmentId === final.enrollmentId),
  );
  return { round: upTo.slice(start), earlier: upTo.slice(0, start) };
}

/** A round's first final test takes a step if the max-effort sets rose, as they can without beating one lucky day. */
function effortSteps(sessions: readonly Session[], final: Session): Step[] {
  const { round, earlier } = roundOf(sessions, final);
  const isRepeat = round.slice(0, -1).some((session) => testResultOf(session) !== null);
  const rise = isRepeat ? 0 : effortRise(round, earlier).reps;
  return rise > 0 ? [{ kind: 'effort', label: `Max-effort sets up ${countOf(rise, 'rep')} on average` }] : [];
}

/** Every step so far, oldest first. Their count is the step that the trainee is on. */
export function stepsTaken(sessions: readonly Session[], { canHang, canLower }: Setup): Step[] {
  const steps: Step[] = [];
  if (canHang) steps.push({ kind: 'hang', label: marks.hang });
  if (canLower) steps.push({ kind: 'negative', label: marks.lower(FIRST_LOWER_SEC) });
  let bests = { ...ladderBests([]), lowerSec: canLower ? FIRST_LOWER_SEC : 0 };
  for (const session of sessions) {
    const after = ladderBests([session], bests);
    const effort = testResultOf(session) === 0 ? effortSteps(sessions, session) : [];
    steps.push(...[...newBests(bests, after), ...effort].map((step) => ({ ...step, sessionId: session.id })));
    bests = after;
  }
  return steps;
}

/** The latest step of each kind, oldest first. */
export const highestSteps = (steps: Step[]): Step[] =>
  steps.filter((step) => steps.findLast(({ kind }) => kind === step.kind) === step);
