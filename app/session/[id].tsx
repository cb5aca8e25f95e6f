export { PastWorkoutScreen as default } from '@/components/history/PastWorkoutScreen';
