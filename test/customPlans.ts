import { saveCustomPlan } from '@/training/customPlans';
import { planFrom, starterDraft } from '@/training/planDraft';
import { completed, enroll } from '@/training/enrollments';
import { apply, newTrainee, NOW } from './logbooks';

export function graduate() {
  const data = newTrainee();
  return { ...data, enrollments: data.enrollments.map((active) => completed(active, active.startedAt)) };
}

/** Four weeks of three days, each five sets of 4. */
export const ladders = planFrom({ ...starterDraft(8), name: 'Ladders' }, 'ladders')!;

export const onLadders = () =>
  apply(apply(graduate(), saveCustomPlan, ladders), enroll, {
    id: 'round-2',
    plan: ladders,
    now: NOW - 86_400_000,
  });
