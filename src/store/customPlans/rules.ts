import { archiveCustomPlan, saveCustomPlan } from '@/training/customPlans';
import { defineRules } from '../defineRules';

export const customPlanRules = defineRules('customPlans', {
  customPlanSaved: saveCustomPlan,
  customPlanDeleted: archiveCustomPlan,
});

export const { customPlanSaved, customPlanDeleted } = customPlanRules.actions;
