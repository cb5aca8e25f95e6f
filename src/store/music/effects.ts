import { isAnyOf } from '@reduxjs/toolkit';
import type { MusicSource } from '@/services/audio/types';
import { appHidden, dataReplaced, historyLoaded, tabReplaced } from '../events';
import {
  selectCueVolumeFactor,
  selectQueue,
  selectTrack,
  selectTrackVolumeFactor,
} from '../library/selectors';
import { trackRetried } from '../library/slice';
import { onChangeOf } from '../onChangeOf';
import type { Effects, RootState } from '../types';
import {
  pausePressed,
  playPressed,
  positionChosen,
  previewAsked,
  skipPressed,
  trackChosen,
} from './commands';
import { applyStatus } from './engineStatus';
import { playerChanged } from './slice';

const sourceIn = (state: RootState): MusicSource => ({
  queue: selectQueue(state),
  player: state.data.player,
  trackOf: (id) => selectTrack(state, id),
  volumeFactorOf: (id) => selectTrackVolumeFactor(state, id),
  cueVolumeFactor: selectCueVolumeFactor(state),
});

/** Loads the audio engine, keeps it told of the library, and passes the player's commands on. */
export const musicEffects: Effects = ({ listen, dispatch, getState, services: { audioEngine } }) => {
  // Home is drawn without the engine. Each later need of it is a chance to retry a failed download.
  const needsEngine = isAnyOf(historyLoaded, playPressed, trackChosen, previewAsked);
  listen({
    predicate: (action, next, previous) =>
      needsEngine(action) || next.data.liveWorkout !== previous.data.liveWorkout,
    effect: () =>
      audioEngine
        .load((status) => dispatch(applyStatus(status)))
        .catch((error) => void dispatch(applyStatus({ type: 'failure', of: 'cue', error }))),
  });

  listen({
    matcher: isAnyOf(tabReplaced, dataReplaced),
    effect: () => audioEngine.run((engine) => engine.stop()),
  });
  listen({
    predicate: onChangeOf(({ data, library }) => [
      ...[data.tracks, data.mixes, data.player],
      ...[data.soundSettings.evenLoudness, library.faults],
    ]),
    effect: () => audioEngine.run((engine) => engine.setMusic(sourceIn(getState()))),
  });

  listen({ actionCreator: playPressed, effect: () => audioEngine.run((engine) => engine.play()) });
  listen({ actionCreator: pausePressed, effect: () => audioEngine.run((engine) => engine.pause()) });
  listen({
    actionCreator: skipPressed,
    effect: ({ payload }) => audioEngine.run((engine) => engine.skip(payload)),
  });
  listen({
    actionCreator: positionChosen,
    effect: ({ payload }) => audioEngine.run((engine) => engine.seek(payload)),
  });
  listen({
    actionCreator: previewAsked,
    effect: ({ payload }) => audioEngine.run((engine) => engine.solo(payload)),
  });
  listen({ actionCreator: appHidden, effect: () => audioEngine.run((engine) => engine.reportPlace()) });
  listen({
    actionCreator: trackChosen,
    effect: ({ payload: id }) => {
      // Choosing a track that failed tries it again, and under shuffle starts a new lap from it.
      dispatch(trackRetried(id));
      if (getState().data.player.shuffle)
        dispatch(playerChanged({ shuffle: { seed: Date.now(), firstId: id } }));
      audioEngine.run((engine) => engine.choose(id));
    },
  });
};
