import { reportProblem } from '../library/files';
import { musicChanged } from '../music/slice';
import type { AppThunk } from '../types';

const COUNT_FAILED = 'The count could not be spoken.';

/** A tick for each second of a lowering count, or a flourish for a milestone. */
export const buzz =
  (kind: 'tick' | 'confirm'): AppThunk<Promise<void>> =>
  async (_dispatch, getState, { haptics }) => {
    if (getState().data.soundSettings.vibration) await haptics[kind]();
  };

/** Says a word of the lowering count. Music stays dipped until `endCountAloud`. */
export const countAloud =
  (words: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, { speaker }) => {
    const { data, music } = getState();
    if (!data.soundSettings.sound && !data.soundSettings.voice) return;
    dispatch(musicChanged({ isUnderCue: true }));
    try {
      await speaker.claim(music.isPlaying ? 'music' : 'cue');
      speaker.speak(words, { onStart: () => undefined, onEnd: () => undefined });
    } catch (error) {
      dispatch(reportProblem(COUNT_FAILED, error));
    }
  };

export const endCountAloud =
  (): AppThunk =>
  (dispatch, getState, { speaker }) => {
    const { isUnderCue, positionSec } = getState().music;
    if (!isUnderCue) return;
    dispatch(musicChanged({ isUnderCue: false }));
    if (positionSec !== null) speaker.reclaimSoon((error) => dispatch(reportProblem(COUNT_FAILED, error)));
  };
