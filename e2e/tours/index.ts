import { coachTours } from './coach';
import { handsFreeTours } from './handsFree';
import { levelsTours } from './levels';
import { musicTours } from './music';
import { settingsTours } from './settings';
import { storageTours } from './storage';
import { workoutTours } from './workout';

/** Walks that between them open every screen and dialog. Each calls `look` where there is something to see. */
export const tours = {
  ...coachTours,
  ...handsFreeTours,
  ...levelsTours,
  ...musicTours,
  ...settingsTours,
  ...storageTours,
  ...workoutTours,
};
