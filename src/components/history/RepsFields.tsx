import { useState, type ReactElement } from 'react';
import { movementName } from '@/data/movements';
import { exerciseOf } from '@/training/sets';
import { parseCount } from '@/training/typedInput';
import { limits } from '@/types/limits';
import { targetName, type TargetedWorkout } from '../summary/targetName';
import { Card } from '../ui/Card';
import { LabelledInput } from '../ui/LabelledInput';

interface RepsForm {
  texts: string[];
  errors: (string | undefined)[];
  hasChanges: boolean;
  change(index: number, text: string): void;
  /** The counts, or null after marking each field that is empty or wrong. */
  read(): number[] | null;
}

/** A typed count for each set of a workout. Null starts a field empty. */
export function useRepsForm(initial: readonly (number | null)[]): RepsForm {
  const [texts, setTexts] = useState(() => initial.map((reps) => String(reps ?? '')));
  const [wasRead, setRead] = useState(false);
  const parsed = texts.map((text) => parseCount(text, limits.loggedReps));
  return {
    texts,
    errors: parsed.map(({ error }, index) => (wasRead || texts[index] !== '' ? error : undefined)),
    hasChanges: initial.some((reps, index) => (parsed[index]?.value ?? null) !== reps),
    change: (index, text) => setTexts((old) => old.map((kept, at) => (at === index ? text : kept))),
    read() {
      const reps = parsed.flatMap(({ value }) => value ?? []);
      setRead(true);
      return reps.length === texts.length ? reps : null;
    },
  };
}

interface Props {
  workout: TargetedWorkout;
  form: RepsForm;
  onSubmit: () => void;
}

export function RepsFields({ workout, form, onSubmit }: Props): ReactElement {
  return (
    <Card>
      {workout.sets.map((set, index) => {
        const movement = exerciseOf(set);
        return (
          <LabelledInput
            key={index}
            label={`Set ${index + 1}${movement === 'pullup' ? '' : ` · ${movementName(movement, set.band)}`}`}
            suffix={`${targetName(workout, index)} ${set.targetReps}`}
            inputMode="numeric"
            selectTextOnFocus
            value={form.texts[index]}
            error={form.errors[index]}
            onChangeText={(text) => form.change(index, text)}
            onSubmitEditing={onSubmit}
          />
        );
      })}
    </Card>
  );
}
