export { AddWorkoutScreen as default } from '@/components/history/AddWorkoutScreen';
