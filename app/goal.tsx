export { GoalScreen as default } from '@/components/goal/GoalScreen';
