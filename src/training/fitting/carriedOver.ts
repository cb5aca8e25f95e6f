import type { Logbook } from '@/types/logbook';
import { lastTrainedRound } from '../enrollments';
import type { Carried } from './fitPlan';

/** What a new round takes from the trainee's answers and from the round before it. */
export function carriedOver(book: Pick<Logbook, 'profile' | 'plans' | 'enrollments'>): Carried {
  const last = lastTrainedRound(book)?.plan.fit;
  const { setup, goal } = book.profile ?? {};
  return {
    ...(setup && { setup }),
    // A new round begins with the strict sets that its own max starts with.
    ...(last?.ladder && { ladder: { ...last.ladder, extraStrictSets: 0 } }),
    ...(last?.tiresQuickly && { tiresQuickly: true }),
    ...(goal?.kind === 'keep' && { pattern: 'upkeep' }),
  };
}
