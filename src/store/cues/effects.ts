import { upcomingSet } from '@/training/liveWorkout';
import { loweringCues, workoutCues } from '@/training/sound/cues';
import { spokenResult, spokenSet } from '@/training/sound/phrases';
import type { Cue } from '@/types/cue';
import { hasBegun, hasFinished } from '../music/workoutChanges';
import { onChangeOf } from '../onChangeOf';
import type { Effects, RootState } from '../types';

function cuesIn({ data, music, app }: RootState): Cue[] {
  const { liveWorkout: workout, soundSettings } = data;
  if (app.isTabReplaced) return [];
  return [
    ...(workout ? workoutCues(workout, soundSettings) : []),
    ...(music.lowering ? loweringCues(music.lowering, soundSettings) : []),
  ].sort((a, b) => a.at - b.at);
}

/** Hands the engine the cues to come, and speaks a workout's first set and its result. */
export const cueEffects: Effects = ({ listen, getState, services: { audioEngine } }) => {
  let shownAt: number | null = Date.now();

  listen({
    predicate: onChangeOf(({ data, music, app, alerts }) => [
      ...[data.liveWorkout, data.soundSettings, music.lowering],
      ...[app.isVisible, app.isTabReplaced, alerts.access],
    ]),
    effect: () => {
      // The earlier of the two, in case the clock was set back.
      shownAt = getState().app.isVisible ? Math.min(shownAt ?? Infinity, Date.now()) : null;
      audioEngine.run((engine) => {
        const state = getState();
        engine.cue({
          cues: cuesIn(state),
          shownAt,
          canAlert: state.alerts.access === 'granted',
          expectsCountIn: state.data.liveWorkout !== null && state.data.soundSettings.sound,
        });
      });
    },
  });

  listen({
    predicate: hasBegun,
    effect: () => {
      const { liveWorkout: workout, soundSettings } = getState().data;
      const first = soundSettings.voice && workout && !workout.handsFree && upcomingSet(workout);
      if (first) audioEngine.run((engine) => engine.say(`Warm up first. ${spokenSet(first)}`));
    },
  });
  listen({
    predicate: hasFinished,
    effect: (_action, { getOriginalState }) => {
      const { sessions, soundSettings } = getState().data;
      const { liveWorkout: finished } = getOriginalState().data;
      const session =
        (soundSettings.voice || finished?.handsFree) && sessions.find(({ id }) => id === finished?.id);
      if (session) audioEngine.run((engine) => engine.say(spokenResult(session)));
    },
  });
};
