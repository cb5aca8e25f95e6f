import type { Session } from '@/types/workout';
import { isStrict, testResultOf } from './scoring';
import { countOf, dateText, dayTitle, kcalText, minutesAndSeconds, repsOf } from './wording';
import { durationSec } from './workoutTime';

export interface ShareDetails {
  planName: string | undefined;
  withCalories: boolean;
}

/** The plan, if it is still known, and the day in it. */
export const placeInPlan = (session: Session, planName: string | undefined): string =>
  planName === undefined ? dayTitle(session) : `${planName} · ${dayTitle(session)}`;

/** Only strict reps are called pull-ups. */
export const repNoun = ({ sets }: Session): string => (sets.every(isStrict) ? 'pull-up' : 'rep');

export function effortText(session: Session, withCalories: boolean): string {
  const seconds = durationSec(session);
  const parts = [
    seconds !== null && `${minutesAndSeconds(seconds)} min`,
    withCalories && `about ${kcalText(session.kcal)}`,
  ];
  return parts.filter(Boolean).join(' · ');
}

/** A workout as a message to a friend. */
export function shareText(session: Session, { planName, withCalories }: ShareDetails): string {
  const { totalReps, sets, localDate } = session;
  const testResult = testResultOf(session);
  const setList = sets.map((set) => (isStrict(set) ? set.actualReps : repsOf(set.actualReps, set.movement)));
  return [
    `I did ${countOf(totalReps, repNoun(session))} on ${dateText(localDate, 'EEEE d MMMM yyyy')}.`,
    ...(testResult === null ? [] : [`Final test: ${testResult} in a row.`]),
    placeInPlan(session, planName),
    `Sets: ${setList.join(', ')}`,
    effortText(session, withCalories),
    'Logged with Pull-Up Coach',
  ].join('\n');
}
