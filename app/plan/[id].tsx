export { PlanScreen as default } from '@/components/plans/PlanScreen';
