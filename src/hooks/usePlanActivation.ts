import { nanoid } from '@reduxjs/toolkit';
import { STRICT_FROM } from '@/data/levels';
import { planActivated } from '@/store/coach/rules';
import { selectDoubt, selectFittingMax } from '@/store/coach/selectors';
import { selectActivePlan, selectIsTraining } from '@/store/selectors';
import { selectFinalTest } from '@/store/workout/selectors';
import { doubtText } from '@/training/coach/wording';
import { levelCaution } from '@/training/fitting/planWording';
import type { Plan } from '@/types/plan';
import { openHomeTab } from './navigation';
import { askToConfirm } from './overlays';
import { useAppDispatch, useAppSelector } from './useStore';

interface Activation {
  /** Starts the plan from its first day and goes Home. */
  activate: (plan: Plan) => void;
  /** The same, after a confirmation that says what will change. */
  askToActivate: (plan: Plan) => Promise<void>;
}

export function usePlanActivation(): Activation {
  const dispatch = useAppDispatch();
  const active = useAppSelector(selectActivePlan);
  const max = useAppSelector(selectFittingMax);
  const doubt = useAppSelector(selectDoubt);
  const isTested = useAppSelector(selectFinalTest) !== undefined;
  const isTraining = useAppSelector(selectIsTraining);
  const isUnconfirmed = useAppSelector(({ data }) => data.liveWorkout?.handsFree !== undefined);

  const activate = ({ id, level }: Plan): void => {
    const choice = level === 'custom' ? { planId: id } : { level };
    dispatch(planActivated({ id: nanoid(), now: Date.now(), choice }));
    openHomeTab();
  };

  const askToActivate = async (plan: Plan): Promise<void> => {
    const isRestart = plan.id === active?.plan.id;
    const message = [
      plan.level !== 'custom' && doubt && doubtText(doubt),
      plan.level !== 'custom' &&
        (levelCaution(plan.level, max) ?? `It will be fitted to your max of ${max}.`),
      'You start at week 1, day 1.',
      plan.fit?.ladder &&
        plan.fit.max < STRICT_FROM &&
        'Your easier movements stay at the reps that you have climbed to.',
      active &&
        (isTested
          ? `${active.plan.name} counts as finished.`
          : `Your place in ${active.plan.name} is given up, and its workouts stay in History.`),
      isUnconfirmed
        ? 'Your hands-free workout is not saved, and will be lost. To keep it, confirm it from Home first.'
        : isTraining && 'The workout under way ends, and any logged sets are saved.',
    ];
    const isConfirmed = await askToConfirm({
      title: `${isRestart ? 'Restart' : 'Activate'} ${plan.name}?`,
      message: message.filter(Boolean).join(' '),
      label: isRestart ? 'Restart' : 'Activate',
    });
    if (isConfirmed) activate(plan);
  };

  return { activate, askToActivate };
}
