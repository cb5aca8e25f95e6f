import { isAnyOf } from '@reduxjs/toolkit';
import { playableFrom } from '@/lib/music/queue';
import { appHidden, dataReplaced, tabReplaced } from '../events';
import type { Effects, RootState } from '../types';
import {
  pausePressed,
  playPressed,
  positionChosen,
  previewAsked,
  skipPressed,
  trackChosen,
} from './commands';
import { Jukebox } from './jukebox';
import { tracksRemoved } from '../library/rules';
import { problemDismissed, trackRetried } from '../library/slice';
import { selectQueue } from '../library/selectors';
import { musicChanged, playerChanged } from './slice';
import { followWorkout } from './workoutMusic';

type Inputs = (state: RootState) => unknown[];

const queueInputs: Inputs = (state) => [selectQueue(state), state.data.player.repeat];

const pulseInputs: Inputs = ({ data, music, app }) => [
  ...[data.liveWorkout, data.soundSettings, data.player.volume],
  ...[music.isPlaying, music.isUnderCue, music.isFadingOut, app.isVisible, app.isTabReplaced],
];

const onChangeOf =
  (inputs: Inputs) =>
  (_action: unknown, next: RootState, previous: RootState): boolean => {
    const before = inputs(previous);
    return inputs(next).some((input, index) => input !== before[index]);
  };

export const musicEffects: Effects = (context) => {
  const { listen, dispatch, getState, services } = context;
  const jukebox = new Jukebox(context);
  const run = (task: () => Promise<void> | void): void => jukebox.enqueue(task);
  followWorkout(context, jukebox);

  listen({
    matcher: isAnyOf(playPressed, skipPressed, trackChosen),
    effect: () => {
      dispatch(musicChanged({ isFadingOut: false }));
      dispatch(problemDismissed());
    },
  });
  listen({ actionCreator: playPressed, effect: () => run(() => jukebox.play()) });
  listen({ actionCreator: pausePressed, effect: () => run(() => jukebox.pause()) });
  listen({ actionCreator: skipPressed, effect: ({ payload }) => run(() => jukebox.skip(payload)) });
  listen({ actionCreator: positionChosen, effect: ({ payload }) => run(() => jukebox.seek(payload)) });
  listen({
    actionCreator: previewAsked,
    effect: ({ payload }) => run(() => (payload ? jukebox.startSolo(payload) : jukebox.endSolo())),
  });
  listen({
    actionCreator: trackChosen,
    effect: ({ payload: id }) => {
      const { data } = getState();
      // Choosing a track that failed tries it again, and under shuffle starts a new round from it.
      dispatch(trackRetried(id));
      if (data.player.shuffle) dispatch(playerChanged({ shuffle: { seed: Date.now(), firstId: id } }));
      run(() => jukebox.choose(id));
    },
  });
  listen({
    actionCreator: tracksRemoved,
    effect: ({ payload: ids }, { getOriginalState }) => {
      const before = getOriginalState();
      const { order, skipped } = selectQueue(before);
      const next = playableFrom(
        { order, skipped: new Set([...skipped, ...ids]) },
        before.data.player.trackId,
      );
      run(() => jukebox.leave(ids, next?.id ?? null));
    },
  });

  listen({ predicate: onChangeOf(queueInputs), effect: () => run(() => jukebox.queue.refill()) });
  listen({ predicate: onChangeOf(pulseInputs), effect: () => services.speaker.pulse() });
  listen({ actionCreator: appHidden, effect: () => jukebox.queue.savePlace() });
  listen({
    matcher: isAnyOf(tabReplaced, dataReplaced),
    effect: () => {
      // At once, so that no report writes the old place into new data, and again after any pending command.
      jukebox.stop();
      run(() => jukebox.stop());
    },
  });
};
