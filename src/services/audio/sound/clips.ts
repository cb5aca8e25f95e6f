import countIn from '@assets/sounds/count_in.wav';
import hush from '@assets/sounds/hush.wav';
import restEnd from '@assets/sounds/rest_end.wav';

/** `countIn` is 3, 2, 1 and then the chime. `hush` is silence, which keeps other apps dipped under the voice. */
export const clips = { countIn, chime: restEnd, hush };
export type Clip = keyof typeof clips;
