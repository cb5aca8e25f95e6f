export { PlanEditorScreen as default } from '@/components/customPlans/PlanEditorScreen';
