import { defineRules } from '../defineRules';

export const customPlanRules = defineRules('customPlans', {});
