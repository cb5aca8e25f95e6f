import type { Logbook, LogbookChange } from '@/types/logbook';
import type { Enrollment, Level, OfferKind } from '@/types/plan';
import { toInstant } from '../calendar';
import { latestMax } from '../maxes';
import { replaceById } from '../records';
import { activeRound, movedTo } from '../rounds';
import { currentOffer } from './offers';
import { fitOf, refittedTo } from './retest';

interface Answer {
  offer: OfferKind;
  accepted: boolean;
  now: number;
}

const answered = (enrollment: Enrollment, { offer, accepted, now }: Answer): Enrollment => ({
  ...enrollment,
  lastAnswer: { offer, accepted, turn: enrollment.turns, at: toInstant(now) },
});

/** Refits the remaining days to the latest max at `level`. With no level the targets stay, and the coach lets it be. */
export function settleNewMax(
  book: Logbook,
  { level, now }: { level: Level | null; now: number },
): LogbookChange {
  const round = activeRound(book);
  const fit = round && fitOf(round.plan, book);
  if (!round || !fit) return {};
  const reps = latestMax(book);
  if (!level) return { plans: replaceById(book.plans, { ...round.plan, fit: { ...fit, tested: reps } }) };
  return {
    plans: replaceById(book.plans, refittedTo(round.plan, fit, { reps, level, from: round.day })),
    enrollments: replaceById(
      book.enrollments,
      answered(round.enrollment, { offer: 'refit', accepted: true, now }),
    ),
    reopenPoint: null,
  };
}

/** Applies only while that offer stands, so a second tap does nothing. */
export function answerOffer(book: Logbook, answer: Answer): LogbookChange {
  const round = activeRound(book);
  const offer = currentOffer(book, answer.now);
  if (!round || offer?.kind !== answer.offer) return {};

  if (offer.kind === 'test') {
    const estimate = book.tests.at(-1);
    return estimate ? { tests: replaceById(book.tests, { ...estimate, promptDeclined: true }) } : {};
  }
  if (offer.kind === 'refit' && !answer.accepted) return settleNewMax(book, { level: null, now: answer.now });

  const enrollment = answered(round.enrollment, answer);
  if (!answer.accepted || !offer.proposal) return { enrollments: replaceById(book.enrollments, enrollment) };
  return {
    plans: replaceById(book.plans, offer.proposal.plan),
    enrollments: replaceById(book.enrollments, movedTo(enrollment, offer.proposal.day)),
    reopenPoint: null,
  };
}
