import { levels, STRICT_FROM } from '@/data/levels';
import type { Logbook, LogbookChange } from '@/types/logbook';
import type { Fit, Level, Plan } from '@/types/plan';
import type { MaxTest } from '@/types/profile';
import { DAY_MS, toInstant } from '@/lib/calendar';
import { fitFor, refitPlan } from '../fitting/fitPlan';
import { firstStage } from '../fitting/ladderWork';
import { DAYS_PER_WEEK, WEEKS } from '../fitting/schedule';
import { latestMax, testedMaxes } from '../maxes';
import type { Position } from '../planDay';
import { replaceById } from '@/lib/records';
import { endOf } from '../scoring';

/** Null for a plan that the coach may not refit. A restored built-in plan may lack its fit. */
export function fitOf(plan: Plan, book: Logbook): Fit | null {
  const hasBuiltInShape = plan.weeks === WEEKS && plan.daysPerWeek === DAYS_PER_WEEK;
  if (!plan.builtIn || plan.level === 'custom' || !hasBuiltInShape) return null;
  return plan.fit ?? fitFor(plan.level, latestMax(book));
}

/** The round goes on from the same day, at a new max and perhaps a new level. */
export function refittedTo(
  plan: Plan,
  fit: Fit,
  { reps, level, from }: { reps: number; level: Level; from: Position },
): Plan {
  // Rungs that were climbed stay climbed.
  const hasClimbed = fit.max < STRICT_FROM && (from.week > 1 || fit.stage !== firstStage(fit.max));
  const stage = hasClimbed ? fit.stage : undefined;
  return refitPlan({ ...plan, level, name: levels[level].name }, fitFor(level, reps, stage), from);
}

/** The latest max, unless it came from a final test, which is corrected in History. */
export function correctableTest(book: Logbook): MaxTest | null {
  const test = book.tests.at(-1);
  return test && test.id === testedMaxes(book).at(-1)?.id ? test : null;
}

/** A second result within a day, or in place of a guess, with no training between them. */
export function looksLikeCorrection(book: Logbook, now: number): boolean {
  const test = correctableTest(book);
  const lastSession = book.sessions.at(-1);
  if (!test || (lastSession && endOf(lastSession) > Date.parse(test.takenAt))) return false;
  return test.estimated || now - Date.parse(test.takenAt) < DAY_MS;
}

interface Result {
  id: string;
  reps: number;
  estimated: boolean;
  /** The latest test was wrong, and this takes its place. */
  corrects: boolean;
  now: number;
}

/** Stores the result only. The plan changes when the refit is accepted. */
export function recordTest(book: Logbook, { id, reps, estimated, corrects, now }: Result): LogbookChange {
  const { tests, profile } = book;
  if (!profile || tests.some((test) => test.id === id)) return {};
  const wrong = corrects ? correctableTest(book) : null;
  if (wrong) {
    return {
      tests: replaceById(tests, { id: wrong.id, takenAt: wrong.takenAt, reps, estimated }),
      ...(wrong === tests[0] && { profile: { ...profile, initialTestReps: reps } }),
    };
  }
  // It must be the latest even if the clock was set back.
  const latest = testedMaxes(book).at(-1);
  const takenAt = toInstant(Math.max(now, latest ? Date.parse(latest.takenAt) + 1 : now));
  return { tests: [...tests, { id, reps, estimated, takenAt }] };
}
