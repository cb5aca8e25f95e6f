import { DAY_MS } from '@/lib/calendar';
import { lastSetOf, onTarget, times, traineeAfter } from '../../coaching';
import { longHistory, newTrainee, NOW, trained } from '../../logbooks';
import { press, renderApp } from '../../renderApp';
import { choose, goTo, logMaxEffort, logSets, type Tours } from './steps';

export const workoutTours: Tours = {
  async workout(look) {
    await renderApp(newTrainee({ reps: 18 }));
    await look('Total reps');
    await press('Start');
    await look('Set 1 of 5');
    await press('Log set');
    await look('Skip rest');
    await press(/^Correct set 1/);
    await look('Correct set 1');
    await press('Cancel');
    await press('End workout');
    await look(/^Discard/);
    await press(/^(Cancel|Keep)/);
    await press('Back');
    await look('Resume');
    await press('Resume');
    await press('Skip rest');
    await logSets(3);
    await look('Set 5 of 5');
    await logMaxEffort(19);
    await look('Day passed');
    await press('Share');
    await look('Share as text');
  },

  async workoutLeftOpen(look) {
    await renderApp(trained(newTrainee(), { at: NOW - DAY_MS, reps: (targets) => targets.slice(0, 2) }));
    await look('Save as it is');
    await press('Discard');
    await press('Discard workout');
    await press('Lighter today');
    await look('Set 1 of 3');
  },

  async finalTestTaken(look) {
    await renderApp(traineeAfter(4, [...times(17, onTarget), lastSetOf(7)]));
    await look('Finish plan');
  },

  async history(look) {
    const data = longHistory(41);
    await renderApp(data, '/history');
    await look('All workouts');
    await choose('tab', 'All time');
    await look('in total');
    await goTo(`/session/${data.sessions.at(-1)!.id}`);
    await look('Edit reps');
    await press('Change date');
    await look('When was this workout?');
    await press('Cancel');
    await press('Edit reps');
    await look('Save');
    await goTo('/add-workout');
    await look('Save workout');
    await goTo('/max-tests');
    await look('Max tests');
    await press(/^8 pull-ups/);
    await look('Correct this test');
  },
};
