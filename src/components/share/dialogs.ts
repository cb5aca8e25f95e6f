export { ShareDialog } from './ShareDialog';
export { WorkoutShareDialog } from './WorkoutShareDialog';
