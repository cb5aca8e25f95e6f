import { STRICT_FROM } from '@/data/levels';
import { countOf } from '@/lib/text';
import type { Goal } from '../goal/currentGoal';
import { estimateOf } from './estimate';
import type { Moment } from './moment';
import { trendOf } from './progress';

/** A smaller gain cannot be told from a run of good days. */
const CLEAR_GAIN = 1;
/** Gains slow down, so the far end of a forecast allows half the pace. */
const SLOWING = 2;
const FURTHEST_MONTHS = 24;

function spanText(months: number): string {
  const soonest = Math.max(1, Math.round(months));
  const latest = Math.max(soonest + 1, Math.round(months * SLOWING));
  if (soonest > FURTHEST_MONTHS) return `more than ${FURTHEST_MONTHS} months`;
  return latest > FURTHEST_MONTHS
    ? `${countOf(soonest, 'month')} or more`
    : `about ${soonest} to ${latest} months`;
}

/** When the goal may come, from the trainee's own trend alone. Null for a goal that is not a number to reach. */
export function forecastText(timeline: Moment[], goal: Goal): string | null {
  const latest = timeline.at(-1);
  if (!latest || goal.kind !== 'reach') return null;
  const { max, reps } = estimateOf(latest);
  if (reps >= goal.reps) return `A test could show ${goal.reps} now.`;
  const trend = trendOf(timeline);
  if (!trend)
    return 'People gain at very different speeds. Your own forecast comes after three weeks of workouts.';
  const isUnread = reps >= STRICT_FROM && timeline.every(({ backing }) => backing.sets === 0);
  if (trend.gain < CLEAR_GAIN && isUnread)
    return 'A forecast needs max-effort sets that go past the minimum.';
  if (trend.gain < CLEAR_GAIN) return 'No clear rise lately, so no forecast yet. Gains often come in steps.';
  return `At your pace so far, ${goal.reps} is ${spanText(((goal.reps - max) / trend.gain) * trend.months)} away.`;
}
