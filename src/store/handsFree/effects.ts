import { resumeWords } from '@/training/handsFree/script';
import { isHandsFree } from '@/training/handsFree/timeline';
import { musicInterrupted, musicWentOn } from '../music/events';
import type { Effects, RootState } from '../types';
import { handsFreeLeft, handsFreePaused, handsFreeResumed } from './rules';

const pauseIn = ({ data }: RootState) => data.liveWorkout?.handsFree?.pause ?? null;

/** Holds the workout and its music together, whichever of them stops first. */
export const handsFreeEffects: Effects = ({ listen, dispatch, getState, services: { audioEngine } }) => {
  /** The workout whose pause also paused the music. */
  let heldMusicIn: string | undefined;

  function releaseMusic(): void {
    if (heldMusicIn && heldMusicIn === getState().data.liveWorkout?.id)
      audioEngine.run((engine) => engine.play());
    heldMusicIn = undefined;
  }

  listen({
    actionCreator: musicInterrupted,
    effect: () => void dispatch(handsFreePaused({ cause: 'interruption', now: Date.now() })),
  });
  listen({
    actionCreator: musicWentOn,
    effect: () => {
      if (pauseIn(getState())?.cause === 'interruption') dispatch(handsFreeResumed(Date.now()));
    },
  });
  listen({
    actionCreator: handsFreePaused,
    effect: () => {
      const { data, music } = getState();
      if (pauseIn(getState())) audioEngine.run((engine) => engine.stopSaying());
      if (pauseIn(getState())?.cause !== 'trainee' || !music.isPlaying) return;
      heldMusicIn = data.liveWorkout?.id;
      audioEngine.run((engine) => engine.pause());
    },
  });
  listen({ actionCreator: handsFreeLeft, effect: releaseMusic });
  listen({
    actionCreator: handsFreeResumed,
    effect: ({ payload: now }, { getOriginalState }) => {
      const workout = getState().data.liveWorkout;
      if (!pauseIn(getOriginalState()) || !isHandsFree(workout)) return;
      releaseMusic();
      const words = resumeWords(workout, now);
      if (words) audioEngine.run((engine) => engine.say(words));
    },
  });
};
