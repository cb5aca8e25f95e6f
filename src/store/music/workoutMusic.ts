import { lockScreenNote, phaseOf, type Phase } from '@/training/sound/phase';
import { maxEffortPlayed } from '../library/rules';
import { selectMaxEffortInTurn } from '../library/selectors';
import { onChangeOf } from '../onChangeOf';
import type { Effects } from '../types';
import { phaseEnded } from './events';
import { hasBegun, hasFinished } from './workoutChanges';

type MaxEffortPhase = 'away' | 'resting' | 'due';

function maxEffortPhase(phase: Phase | null, before: MaxEffortPhase): MaxEffortPhase {
  if (!phase?.set.isMaxEffort) return 'away';
  // A rest that is skipped during a pause ends when the workout goes on.
  return phase.kind !== 'set' || (phase.isPaused && before === 'resting') ? 'resting' : 'due';
}

const inputsChanged = onChangeOf(({ data, music, app }) => [
  ...[data.liveWorkout, data.soundSettings.quieterRests],
  ...[music.isPlaying, app.isVisible],
]);

/** What a workout does to the music: its start, quieter rests, the lock screen, the max-effort track and the fade. */
export const workoutMusicEffects: Effects = ({ listen, getState, dispatch, services: { audioEngine } }) => {
  let lastPhase: MaxEffortPhase = 'away';
  let wasVisible = false;
  let isSoloOurs = false;
  /** A workout that began since launch, and in which this app's music has not played. */
  let silentWorkoutId: string | undefined;

  function followMaxEffort(phase: Phase | null): void {
    const { data, music, app } = getState();
    if (music.isPlaying) silentWorkoutId = undefined;
    const isWatched = wasVisible && app.isVisible;
    wasVisible = app.isVisible;
    const before = lastPhase;
    lastPhase = maxEffortPhase(phase, before);
    if (lastPhase === before) return;

    const workoutId = data.liveWorkout?.id;
    // Music that was paused stays paused, and nothing starts by itself after a relaunch or on a locked phone.
    const isWelcome = music.isPlaying || (isWatched && silentWorkoutId === workoutId);
    const isDue = before === 'resting' && lastPhase === 'due' && !app.isTabReplaced;
    const track = isDue && isWelcome ? selectMaxEffortInTurn(getState()) : undefined;
    if (track || isSoloOurs) audioEngine.run((engine) => engine.solo(track ?? null));
    isSoloOurs = track !== undefined;
    if (track && workoutId) dispatch(maxEffortPlayed({ trackId: track.trackId, workoutId }));
  }

  listen({
    predicate: hasBegun,
    effect: () => {
      const { liveWorkout, soundSettings } = getState().data;
      silentWorkoutId = liveWorkout?.id;
      if (soundSettings.startWithWorkout) audioEngine.run((engine) => engine.play());
    },
  });
  listen({
    predicate: onChangeOf(({ data }) => [data.reopenPoint]),
    effect: (action, { getOriginalState }) => {
      const fades =
        hasFinished(action, getState(), getOriginalState()) && getState().data.soundSettings.fadeAtSummary;
      audioEngine.run((engine) => engine.fadeOut(fades));
    },
  });
  listen({
    predicate: (action, next, previous) => phaseEnded.match(action) || inputsChanged(action, next, previous),
    effect: () =>
      audioEngine.run((engine) => {
        const { liveWorkout: workout, soundSettings } = getState().data;
        const phase = workout && phaseOf(workout, Date.now());
        followMaxEffort(phase);
        engine.setScene({
          isQuietRest: soundSettings.quieterRests && phase?.kind === 'rest',
          note: phase && lockScreenNote(phase, workout.day.sets.length),
          endsAt: phase?.endsAt ?? null,
        });
      }),
  });
};
