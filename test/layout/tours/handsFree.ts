import { newTrainee } from '../../logbooks';
import { press, renderApp } from '../../renderApp';
import type { Tours } from './steps';

export const handsFreeTours: Tours = {
  async handsFree(look) {
    await renderApp(newTrainee({ reps: 0 }));
    await press('Start hands-free');
    await look('Skip warm-up');
    await press('Skip warm-up');
    await look('Go · Set 1 of 5');
    await press('Log set');
    await press('Pause workout');
    await look('Paused');
    await press('Leave hands-free');
    await look('Go on by hand');
    await press('Stay hands-free');
    for (let set = 2; set <= 5; set++) {
      await press('Skip rest');
      if (set === 5) await look('Paused · Set 5 of 5');
      await press('Log set');
    }
    await look('How many in the last set?');
    await press('Back');
    await look(/not saved yet/);
  },
};
