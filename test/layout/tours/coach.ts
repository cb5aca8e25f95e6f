import { finishPlan } from '@/training/enrollments';
import { growing, lastSetOf, onTarget, times, traineeAfter, withMax } from '../../coaching';
import { apply, newTrainee, NOW, oneShort, trained } from '../../logbooks';
import { press, renderApp } from '../../renderApp';
import { goTo, type, type Tours } from './steps';

export const coachTours: Tours = {
  async coach(look) {
    await renderApp(traineeAfter(12, [...times(7, onTarget), oneShort, oneShort]));
    await look('Go back a week');
    await press('See every day');
    await look('The days ahead');
    await press('Close');
    await goTo('/retest');
    await look('Save result');
    await type('Max reps', '16');
    await press('Save result');
    await look('Refit my plan');
  },

  async adjustment(look) {
    await renderApp(
      trained(newTrainee({ reps: 18 }), { at: NOW - 600_000, reps: (targets) => targets.slice(0, 4) }),
      '/workout',
    );
    await look('Number to beat');
    await type('Reps done', '17');
    await press('Log set');
    await look('Keep the old targets');
    await press('Done');
    await look('Estimated max');
  },

  async progress(look) {
    const data = traineeAfter(7, growing(7, 10, 13));
    await renderApp(data, '/workout');
    await look('Sets against targets');
    await goTo('/plans');
    await look('Adjust targets automatically');
  },

  async doubtedTest(look) {
    await renderApp(apply(traineeAfter(14, [...times(17, withMax(14)), lastSetOf(6)]), finishPlan, NOW));
    await look('Is that result right?');
    await press(/^Go by my workouts/);
    await look('Start round 2');
  },
};
