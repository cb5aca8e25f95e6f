import { maxEffortPhase } from '@/training/music/mix';
import { selectMaxEffortInTurn } from '../library/selectors';
import type { EffectContext } from '../types';
import { workoutStarted } from '../workout/rules';
import type { Jukebox } from './jukebox';
import { musicChanged } from './slice';

/** The options that tie music to a workout: starting with it, the max-effort track, and fading out. */
export function followWorkout(
  { listen, getState, dispatch, services }: EffectContext,
  jukebox: Jukebox,
): void {
  let phase: ReturnType<typeof maxEffortPhase> = 'away';
  let wasVisible = false;
  let isSoloOurs = false;
  /** The workout in which this app's music last played. */
  let heardIn: string | undefined;

  services.speaker.onPulse(() => {
    const { data, music, app } = getState();
    if (music.isPlaying) heardIn = data.liveWorkout?.id;
    const isWatched = wasVisible && app.isVisible;
    wasVisible = app.isVisible;
    const before = phase;
    phase = maxEffortPhase(data.liveWorkout, Date.now());
    if (phase === before) return;

    const maxEffort = selectMaxEffortInTurn(getState());
    // Music that was paused stays paused, and nothing starts by itself on a silent, locked phone.
    const isWelcome = music.isPlaying || (isWatched && heardIn !== data.liveWorkout?.id);
    if (maxEffort && isWelcome && before === 'resting' && phase === 'due' && !app.isTabReplaced) {
      isSoloOurs = true;
      jukebox.enqueue(() => jukebox.startSolo(maxEffort));
    } else if (isSoloOurs) {
      isSoloOurs = false;
      // A fade ends the track by itself.
      jukebox.enqueue(() => (getState().music.isFadingOut ? undefined : jukebox.endSolo()));
    }
  });

  listen({
    actionCreator: workoutStarted,
    effect: (_action, { getOriginalState }) => {
      const { data } = getState();
      const hasBegun = data.liveWorkout && !getOriginalState().data.liveWorkout;
      if (hasBegun && data.soundSettings.startWithWorkout) jukebox.enqueue(() => jukebox.play());
    },
  });

  listen({
    predicate: (_action, next, previous) => next.data.reopenPoint !== previous.data.reopenPoint,
    effect: (_action, { getOriginalState }) => {
      const { data, music } = getState();
      const hasFinished = data.reopenPoint !== null && getOriginalState().data.liveWorkout !== null;
      const isFadingOut = hasFinished && data.soundSettings.fadeAtSummary && music.isPlaying;
      if (isFadingOut !== music.isFadingOut) dispatch(musicChanged({ isFadingOut }));
    },
  });
}
