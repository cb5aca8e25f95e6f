import { hashOf } from '@/lib/hash';
import { idSchema } from '@/types/fields';
import type { Step } from './step';

const usable = (id: string): string => (idSchema.safeParse(id).success ? id : `plan-${hashOf(id)}`);

/**
 * Format 1 took any plan id from a watch, even an emoji, and its backups then held an archived
 * plan under that id. Stored plans never had one, so no page changes its key.
 */
export const v2Ids: Step = {
  sessions: (session) => ({ ...session, planId: session.planId && usable(session.planId) }),
  plans: (plan) => (plan.archived && plan.id ? { ...plan, id: usable(plan.id) } : plan),
};
