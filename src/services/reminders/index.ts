export { canSchedule, dismissDelivered, scheduleOnly } from './schedule';
