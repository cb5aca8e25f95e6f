import { coachTours } from './coach';
import { handsFreeTours } from './handsFree';
import { levelTours } from './levels';
import { musicTours } from './music';
import { planTours } from './plans';
import { settingsTours } from './settings';
import { workoutTours } from './workout';

/** Walks that between them open every screen and dialog of the phone app. */
export const tours = {
  ...workoutTours,
  ...handsFreeTours,
  ...planTours,
  ...levelTours,
  ...coachTours,
  ...musicTours,
  ...settingsTours,
};
