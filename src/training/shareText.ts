import { countOf, dateText, minutesAndSeconds } from '@/lib/text';
import type { Session } from '@/types/workout';
import { isStrict, repsIn, testResultOf } from './scoring';
import { exerciseOf } from './sets';
import { dayTitle, kcalText, repsOf } from './wording';
import { durationSec } from './workoutTime';

/** The plan, if it is still known, and the day in it. */
export const placeInPlan = (session: Session): string =>
  session.planName === undefined ? dayTitle(session) : `${session.planName} · ${dayTitle(session)}`;

/** Only strict reps are called pull-ups. */
export const repNoun = ({ sets }: Session): string => (sets.every(isStrict) ? 'pull-up' : 'rep');

/** "9 rows · 3 negatives", in the order that they were first done. */
export const movementTotals = ({ sets }: Session): string =>
  [...new Set(sets.map(exerciseOf))]
    .map((exercise) => repsOf(repsIn(sets.filter((set) => exerciseOf(set) === exercise)), exercise))
    .join(' · ');

export function effortText(session: Session, withCalories: boolean): string {
  const seconds = durationSec(session);
  const parts = [
    seconds !== null && `${minutesAndSeconds(seconds)} min`,
    withCalories && `about ${kcalText(session.kcal)}`,
  ];
  return parts.filter(Boolean).join(' · ');
}

/** A workout as a message to a friend. */
export function shareText(session: Session, { withCalories }: { withCalories: boolean }): string {
  const { totalReps, sets, localDate } = session;
  const testResult = testResultOf(session);
  const setList = sets.map((set) =>
    isStrict(set) ? set.actualReps : repsOf(set.actualReps, exerciseOf(set)),
  );
  return [
    `I did ${countOf(totalReps, repNoun(session))} on ${dateText(localDate, 'EEEE d MMMM yyyy')}.`,
    ...(testResult === null ? [] : [`Final test: ${testResult} in a row.`]),
    placeInPlan(session),
    `Sets: ${setList.join(', ')}`,
    effortText(session, withCalories),
    'Logged with Pull-Up Coach',
  ]
    .filter(Boolean)
    .join('\n');
}
