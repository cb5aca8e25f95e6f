import { lowerSecSchema, planSchema } from '@/types/plan';
import type { Step } from './step';

export const v2Workouts: Step = {
  /** Format 1 read these from the plan, so the plan as it stands is the best record of them. */
  sessions(session, old) {
    const [plan] = old.where('plans', 'id', session.planId);
    const day = plan?.days.find(({ week, day: number }) => week === session.week && number === session.day);
    // A damaged plan must not spoil its workouts.
    const planName = planSchema.shape.name.safeParse(plan?.name).data;
    const lowerSec = lowerSecSchema.safeParse(day?.lowerSec).data;
    return { ...(planName && { planName }), ...(lowerSec && { lowerSec }), ...session };
  },

  /** Format 1 marked a round abandoned when another plan was started after its final test. */
  enrollments(enrollment, old) {
    if (enrollment.status !== 'abandoned' || enrollment.id === undefined) return enrollment;
    const test = old
      .where('sessions', 'enrollmentId', enrollment.id)
      .findLast(({ isTest, endedEarly, sequence }) => isTest && !endedEarly && sequence > 0);
    return test ? { ...enrollment, status: 'completed', completedAt: test.endedAt } : enrollment;
  },
};
