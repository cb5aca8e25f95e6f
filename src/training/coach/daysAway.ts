import { STRICT_FROM } from '@/data/levels';
import { DAY_MS } from '@/lib/calendar';
import type { Logbook } from '@/types/logbook';
import { isFuture } from '../asOf';
import type { ActivePlan } from '../enrollments';
import { endOf } from '../scoring';
import { answerTo } from './pastAnswers';

/**
 * The break that the targets have yet to allow for, in whole days. A workout, a test or an easier return ends it.
 * A lighter day does not, though it keeps one from growing. Starting a plan is not training.
 */
export function daysAway(
  { sessions, tests }: Pick<Logbook, 'sessions' | 'tests'>,
  { enrollment, plan }: ActivePlan,
  now: number,
): number {
  const lastFull = sessions.findLastIndex(({ lighter }) => !lighter);
  const [session, eased] = [sessions[lastFull], answerTo(enrollment, 'return')];
  // A test below 3 reps says nothing of the loads that a ladder had climbed to.
  const hasClimbed = session && plan.fit?.ladder && plan.fit.max < STRICT_FROM;
  const test = tests.findLast(({ reps }) => !hasClimbed || reps >= STRICT_FROM);
  const times = [
    session && endOf(session),
    test && Date.parse(test.takenAt),
    eased?.accepted && eased.at && !isFuture(eased.at, now) ? Date.parse(eased.at) : undefined,
  ].filter((time) => time !== undefined);
  if (times.length === 0) return 0;
  const since = Math.max(...times);
  const visits = [
    ...sessions
      .slice(lastFull + 1)
      .map(endOf)
      .filter((end) => end > since),
    now,
  ];
  return Math.floor(Math.max(...visits.map((time, index) => time - (visits[index - 1] ?? since))) / DAY_MS);
}
