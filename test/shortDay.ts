import { newTrainee } from './logbooks';

const SHORT_DAY = { sets: [5, 4, 6], restSec: 30, movements: undefined };

/** A new trainee whose first day is three sets with short rests, and whatever `day` changes of that. */
export function traineeWithDay(day = {}, data = newTrainee()) {
  const plans = data.plans.map((plan) => ({
    ...plan,
    days: plan.days.with(0, { ...plan.days[0], ...SHORT_DAY, ...day }),
  }));
  return { ...data, plans };
}
