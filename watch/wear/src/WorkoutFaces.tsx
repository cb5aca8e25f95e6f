import { useState, type ReactElement } from 'react';
import { countOf, minutesAndSeconds } from '@/lib/text';
import { logSet, skipRest, undoSet, upcomingSet } from '@/training/liveWorkout';
import { repsIn } from '@/training/scoring';
import { wristSetLabel } from '@/training/watch/briefing';
import {
  countedReps,
  countRep,
  discardOnWrist,
  finishOnWrist,
  stepWorkout,
  type Wrist,
} from '@/training/watch/wrist';
import { setNumberText } from '@/training/wording';
import type { LiveWorkout } from '@/types/workout';
import { Face, Key, KeyRow, Line } from './kit';
import { useSecondsLeft } from './useSecondsLeft';
import type { WristStore } from './wristStore';

interface Props {
  wrist: Wrist;
  workout: LiveWorkout;
  store: WristStore;
}

/** Each face has its own key, so that it opens scrolled to the top. */
export function WorkoutFaces({ wrist, workout, store }: Props): ReactElement {
  const [isEnding, setEnding] = useState(false);
  const secondsLeft = useSecondsLeft(workout.rest);
  const { day, sets } = workout;
  const upcoming = upcomingSet(workout);

  const step = (run: (current: LiveWorkout, now: number) => LiveWorkout) => () =>
    store.change((state, now) => stepWorkout(state, (current) => run(current, now)));
  const discard = (): void => store.change(discardOnWrist);
  const undo = <Key kind="secondary" label="Undo" onPress={step(undoSet)} />;

  if (!upcoming || isEnding) {
    const more = upcoming ? (
      <>
        <Key kind="secondary" label="Keep going" onPress={() => setEnding(false)} />
        <Key kind="danger" label="Discard" onPress={discard} />
      </>
    ) : (
      undo
    );
    return (
      <Face key="finish" more={more}>
        <Line
          size="small"
          tone="quiet"
          role="heading"
        >{`${sets.length} of ${countOf(day.sets.length, 'set')}`}</Line>
        <Line size="figure">{repsIn(sets)}</Line>
        <Line size="small" tone="second">
          {upcoming ? 'reps. This day will repeat.' : 'reps in all'}
        </Line>
        <Key label="Finish" onPress={() => store.change(finishOnWrist)} />
      </Face>
    );
  }

  const { index, isMaxEffort } = upcoming;
  const more =
    sets.length === 0 ? (
      <Key kind="secondary" label="Cancel" onPress={discard} />
    ) : (
      <>
        {undo}
        <Key kind="secondary" label="Finish early" onPress={() => setEnding(true)} />
      </>
    );

  if (secondsLeft > 0) {
    return (
      <Face key="rest" more={more}>
        <Line size="small" tone="quiet" role="heading">{`Rest, then set ${index + 1}`}</Line>
        <Line>{wristSetLabel(day, index)}</Line>
        <Line size="figure" role="timer">
          {minutesAndSeconds(secondsLeft)}
        </Line>
        <Key kind="secondary" label="Skip rest" fleeting onPress={step(skipRest)} />
      </Face>
    );
  }

  const reps = countedReps(wrist);
  return (
    <Face key={index} more={more}>
      <Line size="small" tone="quiet" role="heading">
        {isMaxEffort ? 'Max effort' : setNumberText(upcoming, day.sets.length)}
      </Line>
      <Line>{wristSetLabel(day, index)}</Line>
      <KeyRow>
        <Key
          kind="secondary"
          label="Remove a rep"
          sign="−"
          repeatable
          onPress={() => store.change((state) => countRep(state, -1))}
        />
        <Line size="figure" role="status" aria-live="polite" aria-label={countOf(reps, 'rep')}>
          {reps}
        </Line>
        <Key
          kind="secondary"
          label="Add a rep"
          sign="+"
          repeatable
          onPress={() => store.change((state) => countRep(state, 1))}
        />
      </KeyRow>
      <Key label="Log set" onPress={step((current, now) => logSet(current, index, reps, now))} />
    </Face>
  );
}
