import { STRICT_FROM } from '@/data/levels';
import { sum } from '@/lib/numbers';
import { countOf } from '@/lib/text';
import type { Session } from '@/types/workout';
import { WEEKS } from '../fitting/schedule';
import { isShort, isStrict, maxEffortSetOf } from '../scoring';
import { exerciseOf } from '../sets';
import { repsOf } from '../wording';
import { estimateOf, type Estimate } from './estimate';
import type { Moment } from './moment';
import { baselineOf } from './progress';

/** What one workout showed, for its Summary. */
export interface Review {
  estimate: Estimate;
  /** "up 2 since week 1". Null in a round's first workout. */
  change: string | null;
  /** Its max-effort set beside the last like it. Null if it had none. */
  comparison: string | null;
}

/** This much more work before the max-effort set explains a rep fewer in it. */
const HEAVIER_SHARE = 1.08;
const GO_ON = 'Going on until you must stop shows the coach your max.';

const hasMaxEffort = (session: Session): boolean => !session.isTest && !!maxEffortSetOf(session);
const workBeforeLast = ({ sets }: Session): number => sum(sets.slice(0, -1).map((set) => set.actualReps));

/** The same day of the week, ending in the same movement. Week 6 opens with a day like the check-in. */
function isAlike(a: Session, b: Session): boolean {
  const [setA, setB] = [a.sets.at(-1), b.sets.at(-1)];
  const [lighter, heavier] = [workBeforeLast(a), workBeforeLast(b)].sort((x, y) => x - y);
  const isSameDay = b.isCheckIn
    ? !!a.isCheckIn || (a.week === WEEKS && a.day === 1)
    : !a.isCheckIn && a.day === b.day;
  return (
    hasMaxEffort(b) &&
    a.planId === b.planId &&
    isSameDay &&
    setA?.movement === setB?.movement &&
    setA?.band === setB?.band &&
    setA?.isStanding === setB?.isStanding &&
    (lighter ?? 0) >= (heavier ?? 0) * 0.65
  );
}

/** Every set was on target and the strict max effort went no further, which tells the coach nothing. */
const stoppedAtMinimum = ({ sets }: Session): boolean =>
  sets.every((set) => set.actualReps === set.targetReps) && sets.slice(-1).every(isStrict);

function comparisonOf(session: Session, earlier: Session[], { leap, isHoldingBack }: Moment): string | null {
  const set = session.sets.at(-1);
  if (!set || !hasMaxEffort(session)) return null;
  const result = `Max effort: ${repsOf(set.actualReps, exerciseOf(set))}`;
  const last = earlier.findLast((other) => isAlike(session, other));
  const before = last?.sets.at(-1);
  if (leap?.isBelieved === false)
    return `${result}, far more than expected. If that is right, your next workout will confirm it.`;
  if (stoppedAtMinimum(session) && (!last || stoppedAtMinimum(last)))
    return `${result}, just the minimum. ${GO_ON}`;
  const isUsual = !before || before.actualReps - set.actualReps <= 1;
  if (isHoldingBack && isUsual && !isShort(set)) return `${result}, close to the minimum. ${GO_ON}`;
  if (!last || !before)
    return session.isCheckIn
      ? `${result}, nearly fresh. Days like this say the most about your max.`
      : `${result}, after ${countOf(workBeforeLast(session), 'rep')} of work.`;

  const gap = set.actualReps - before.actualReps;
  const extra = workBeforeLast(session) - workBeforeLast(last);
  const isHeavier = workBeforeLast(session) >= workBeforeLast(last) * HEAVIER_SHARE && extra > 0;
  const load = isHeavier ? `, after ${countOf(extra, 'more rep')} of work` : '';
  const likeIt = last.isCheckIn ? 'at the check-in' : 'on the last day like it';
  if (gap > 0) return `${result}, ${gap} more than ${likeIt}${load}.`;
  if (gap === 0)
    return `${result}, the same as ${likeIt}${load}.${isHeavier ? '' : ' Flat days are part of training.'}`;
  const isExplained = isHeavier && !isShort(set);
  return `${result}, ${-gap} fewer than ${likeIt}${load}.${isExplained ? '' : ' Days vary, and one changes little.'}`;
}

/** `timeline` ends with this workout's moment. */
function changeOf(timeline: Moment[], moment: Moment, session: Session): string | null {
  const start = baselineOf(timeline, session.enrollmentId);
  if (!start || start.first === moment) return null;
  const { first, baseline: then } = start;
  const now = estimateOf(moment);
  const gain = now.reps - then.reps;
  // While the baseline is still settling on this very figure, there is nothing to compare with.
  if (then.max === now.max && estimateOf(first).reps !== now.reps) return null;
  const since =
    first.workout?.week === session.week ? `day ${first.workout.day}` : `week ${first.workout?.week}`;
  if (gain === 0) return now.reps < STRICT_FROM ? null : `steady since ${since}`;
  // A small fall more often means a better estimate than a weaker trainee.
  if (gain < 0 && then.reps <= now.high) return `little changed since ${since}`;
  return `${gain > 0 ? 'up' : 'down'} ${Math.abs(gain)} since ${since}`;
}

/** A range whose top is over this many times its bottom tells the trainee nothing. */
const WIDEST_RANGE = 2.5;

export const rangeText = ({ low, high }: Pick<Estimate, 'low' | 'high'>): string =>
  high > Math.max(low, STRICT_FROM) * WIDEST_RANGE
    ? 'That is a rough guess, since your results disagree. A retest would settle it.'
    : `A test on a normal day would likely give ${low} to ${high}.`;

/** Null for a workout that the timeline does not reach. */
export function reviewOf(timeline: Moment[], session: Session): Review | null {
  const index = timeline.findLastIndex(({ workout }) => workout?.id === session.id);
  const moment = timeline[index];
  if (!moment) return null;
  const earlier = timeline.slice(0, index).flatMap(({ workout }) => workout ?? []);
  return {
    estimate: estimateOf(moment),
    change: changeOf(timeline.slice(0, index + 1), moment, session),
    comparison: comparisonOf(session, earlier, moment),
  };
}
