import { levels } from '@/data/levels';
import { replaceById } from '@/lib/records';
import type { Logbook, LogbookChange } from '@/types/logbook';
import type { Fit, Ladder, Setup } from '@/types/plan';
import { activePlanOf } from '../enrollments';
import { refitPlan } from '../fitting/fitPlan';
import { recordTest } from '../maxTests';
import { withStrictBest } from './adjust';
import { ladderOf, setupOf, startingLadder } from './ladder';

// What the trainee tells the ladder outside a logged set. Each changes the plan at once.

/** Refits the active plan's coming days. A workout under way keeps its own. */
export function withComingDays(book: Logbook, change: (fit: Fit) => Fit): LogbookChange {
  const active = activePlanOf(book);
  if (!active?.plan.fit) return {};
  const { plan, day, dayIndex } = active;
  const from = (book.liveWorkout && plan.days[dayIndex + 1]) ?? day;
  return { plans: replaceById(book.plans, refitPlan(plan, change(active.plan.fit), from)) };
}

/** A movement that an answer has just opened starts from its first load, whatever it once reached. */
function ladderAfter(fit: Fit, setup: Setup): Ladder {
  const before = setupOf(fit);
  const start = startingLadder(fit.max, setup);
  const ladder = ladderOf({ ...fit, setup });
  const hasNewBand = setup.bands.some((band) => !before.bands.includes(band));
  return {
    ...ladder,
    ...(setup.canLower && !before.canLower && { negative: start.negative, lowerSec: start.lowerSec }),
    ...(setup.canHang && !before.canHang && ladder.scapular === 0 && { scapular: start.scapular }),
    ...(setup.hasLowBar && !before.hasLowBar && { row: start.row }),
    ...(hasNewBand && ladder.band === 0 && { band: start.band, thickness: start.thickness }),
  };
}

export function changeSetup(book: Logbook, setup: Setup): LogbookChange {
  if (!book.profile) return {};
  const active = activePlanOf(book);
  const profile = { ...book.profile, setup };
  const fit = active?.plan.fit;
  if (!fit) return { profile };
  if (fit.max > levels.beginner.band.max)
    return { profile, plans: replaceById(book.plans, { ...active.plan, fit: { ...fit, setup } }) };
  // Even the day under way is refitted, so that a repeat of it needs nothing that the trainee lacks.
  const refitted = withComingDays({ ...book, liveWorkout: null }, () => ({
    ...fit,
    setup,
    ...(fit.ladder && { ladder: ladderAfter(fit, setup) }),
  }));
  return { profile, ...refitted };
}

/** A first strict rep is a tested max of 1, and brings singles into the coming days. */
export function logFirstPullUp(book: Logbook, { id, now }: { id: string; now: number }): LogbookChange {
  const recorded = recordTest(book, { id, now, reps: 1, estimated: false, corrects: false });
  if (!recorded.tests) return {};
  return {
    ...recorded,
    ...withComingDays(book, (fit) => ({ ...(fit.max === 0 ? withStrictBest(fit, 1) : fit), tested: 1 })),
  };
}
