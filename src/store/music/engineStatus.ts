import { causeOf } from '@/lib/errors';
import type { AudioStatus, Playback } from '@/services/audio/types';
import { momentAnnounced } from '../handsFree/rules';
import { surveyFiles } from '../library/files';
import { trackLengthCorrected } from '../library/rules';
import { trackFaulted } from '../library/slice';
import type { AppThunk } from '../types';
import { restAnnounced } from '../workout/rules';
import { musicInterrupted, musicWentOn, phaseEnded } from './events';
import { playbackChanged, playerChanged, soundFailed, voiceSearched } from './slice';

const failures = { music: 'The music could not be played.', cue: 'A cue could not be played.' };

/** Turns each report of the audio engine into the event that it stands for. */
export const applyStatus =
  (status: AudioStatus): AppThunk<unknown> =>
  (dispatch, getState) => {
    switch (status.type) {
      case 'playback':
        // Progress that nobody can see is caught up with by the next report.
        if (!getState().app.isVisible && isOnlyProgress(status, getState().music)) return undefined;
        return dispatch(playbackChanged(status.playback));
      case 'place':
        return dispatch(playerChanged(status.place));
      case 'interruption':
        return dispatch(status.isOver ? musicWentOn() : musicInterrupted());
      case 'trackFailed':
        dispatch(trackFaulted(status.trackId));
        return dispatch(surveyFiles());
      case 'filesMissing':
        return dispatch(surveyFiles());
      case 'lengthFound':
        return dispatch(trackLengthCorrected({ id: status.trackId, durationSec: status.durationSec }));
      case 'sceneEnded':
        return dispatch(phaseEnded());
      case 'cueAnnounced':
        return dispatch(
          (getState().data.liveWorkout?.handsFree ? momentAnnounced : restAnnounced)(status.cue.at),
        );
      case 'voice':
        return dispatch(voiceSearched(status.hasVoice));
      case 'failure':
        return dispatch(soundFailed(`${failures[status.of]} ${causeOf(status.error)}`));
    }
  };

const isOnlyProgress = ({ playback }: { playback: Playback }, shown: Playback): boolean =>
  playback.isPlaying && shown.isPlaying && playback.soloId === shown.soloId;
