import { onTarget, times } from '../../coaching';
import { climberAfter, fullSetup, nearTwenty } from '../../ladders';
import { press, renderApp } from '../../renderApp';
import { choose, doWorkout, goTo, logSets, type, type Tours } from './steps';

export const levelTours: Tours = {
  async startingPoint(look) {
    await renderApp();
    await type('Body weight', '95');
    await press('Continue');
    await type('Max reps', '0');
    await press('Continue');
    await choose('switch', 'A resistance band');
    await look('Band reps begin once you can hang.');
    await press('Continue');
    await look('Start plan');
    await press('Start plan');
    await look('Try it');
    await press(/^Try it/);
    await look('Yes, I did it');
    await goTo('/equipment');
    await look('Equipment and ability');
  },

  async firstPullUp(look) {
    await renderApp(climberAfter(times(3, onTarget)));
    await look('Your first pull-up');
    await press('Start');
    await look('Easier: Row');
    await logSets(1);
    await look('Band-assisted, thick band');
    await press(/^How to/);
    await look('Foot in the band');
    await press('Close');
    await logSets(1);
    await look('Count for me');
    await press(/^How to/);
    await look(/dark urine/);
    await press('Close');
    await press('Count for me');
    await look(/^Negative \d of/);
    await press('Stop the count');
    await press(/^Easier/);
    await look('Back to Negative');
    await logSets(1);
    await press(/^How to/);
    await look('Chest to the bar');
    await press('Close');
    await look('Easier: Foot-assisted');
    await logSets(1);
    await look('I did a pull-up');
    await press('I did a pull-up');
    await look('Yes, log it');
    await press('Yes, log it');
    await look('Your first pull-up!');
  },

  async tryOut(look) {
    await renderApp(
      climberAfter(times(4, onTarget), { setup: { ...fullSetup, hasLowBar: false, canLower: false } }),
    );
    await press('Start');
    await logSets(1);
    await look('Ready to try lowering?');
    await press('Ready to try lowering?');
    await look('Yes, I did it');
    await press('Yes, I did it');
    await press('Easier: Foot-assisted');
    await press('Easier: Standing pull');
    await look('Standing pull');
    await press(/^How to/);
    await look('Stand and pull');
  },

  async ladderRound(look) {
    await renderApp(climberAfter(times(17, onTarget)), '/plans');
    await look('One strict pull-up');
    await press(/^Beginner/);
    await look('Week 6');
    await goTo('/');
    await doWorkout(0);
    await look('This round');
  },

  async twenty(look) {
    await renderApp(nearTwenty());
    await doWorkout(20);
    await look('See your journey');
    await goTo('/plans');
    await look('Next goal');
    await press('Next goal');
    await look('Your journey');
    await press('Share');
    await look('Share your 20');
    await press('Cancel');
    await press('Choose what is next');
    await look('Set my goal');
    await press('Set my goal');
    await look('Week 1 · Day 1');
    await goTo('/goal');
    await look('Your journey');
  },
};
