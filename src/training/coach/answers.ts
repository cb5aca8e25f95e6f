import type { Logbook, LogbookChange } from '@/types/logbook';
import type { Enrollment, Level, OfferKind } from '@/types/plan';
import { toInstant } from '@/lib/calendar';
import { latestMax } from '../maxes';
import { replaceById } from '@/lib/records';
import { activePlanOf, movedTo } from '../enrollments';
import { currentOffer } from './offers';
import { fitOf, refittedTo } from './retest';

interface Answer {
  offer: OfferKind;
  accepted: boolean;
  now: number;
}

const answered = (enrollment: Enrollment, { offer, accepted, now }: Answer): Enrollment => ({
  ...enrollment,
  lastAnswer: { offer, accepted, sequence: enrollment.workoutCount, at: toInstant(now) },
});

/** Refits the remaining days to the latest max at `level`. With no level the targets stay, and the coach lets it be. */
export function settleNewMax(
  book: Logbook,
  { level, now }: { level: Level | null; now: number },
): LogbookChange {
  const active = activePlanOf(book);
  const fit = active && fitOf(active.plan, book);
  if (!active || !fit) return {};
  const reps = latestMax(book);
  if (!level) return { plans: replaceById(book.plans, { ...active.plan, fit: { ...fit, tested: reps } }) };
  return {
    plans: replaceById(book.plans, refittedTo(active.plan, fit, { reps, level, from: active.day })),
    enrollments: replaceById(
      book.enrollments,
      answered(active.enrollment, { offer: 'refit', accepted: true, now }),
    ),
    reopenPoint: null,
  };
}

/** Applies only while that offer stands, so a second tap does nothing. */
export function answerOffer(book: Logbook, answer: Answer): LogbookChange {
  const active = activePlanOf(book);
  const offer = currentOffer(book, answer.now);
  if (!active || offer?.kind !== answer.offer) return {};

  if (offer.kind === 'test') {
    const estimate = book.tests.at(-1);
    return estimate ? { tests: replaceById(book.tests, { ...estimate, promptDeclined: true }) } : {};
  }
  if (offer.kind === 'refit' && !answer.accepted) return settleNewMax(book, { level: null, now: answer.now });

  const enrollment = answered(active.enrollment, answer);
  if (!answer.accepted || !offer.proposal) return { enrollments: replaceById(book.enrollments, enrollment) };
  return {
    plans: replaceById(book.plans, offer.proposal.plan),
    enrollments: replaceById(book.enrollments, movedTo(enrollment, offer.proposal.day)),
    reopenPoint: null,
  };
}
