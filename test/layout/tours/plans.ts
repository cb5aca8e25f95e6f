import { onTarget, times, traineeAfter } from '../../coaching';
import { graduate } from '../../customPlans';
import { press, renderApp } from '../../renderApp';
import { goTo, logMaxEffort, logSets, type, type Tours } from './steps';

export const planTours: Tours = {
  async onboarding(look) {
    await renderApp();
    await press('Continue');
    await look(/^Enter a weight/);
    await type('Body weight', '72.5');
    await press('Continue');
    await type('Max reps', '8');
    await look('Max reps');
    await press('Continue');
    await look('Start plan');
    await press('Start plan');
    await goTo('/nowhere');
    await look('No such page');
  },

  async finalTest(look) {
    await renderApp(traineeAfter(8, times(17, onTarget)), '/plans');
    await look('Road to 20');
    await press(/^Advanced/);
    await look('Cancel');
    await press('Cancel');
    await press(/^Intermediate/);
    await look('Week 6');
    await goTo('/');
    await look('Week 6 · Day 3');
    await press('Start');
    await logSets(4);
    await look('Set 5 of 5');
    await logMaxEffort(12);
    await look('Finish plan');
    await press('Finish plan');
    await look('Start round 2');
  },

  async planEditor(look) {
    await renderApp(graduate(), '/plan-editor');
    await type('Weeks', '12');
    await press('Save plan');
    await look(/^Enter a name/);
    await press('Copy day 1');
    await look('Every day of the plan');
    await press('Cancel');
    await type('Plan name', 'Twelve weeks of ladders, light and often');
    await press('Save plan');
    await look('Activate this plan');
  },
};
