import type { ReactElement } from 'react';
import { useRepCount } from '@/hooks/useRepCount';
import { useAppDispatch } from '@/hooks/useStore';
import { setCorrected } from '@/store/workout/rules';
import { exerciseOf } from '@/training/sets';
import { repsOf } from '@/training/wording';
import type { SetLog } from '@/types/workout';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { DialogButtons } from '../ui/DialogButtons';
import { Text } from '../ui/Text';
import { RepField, RepStepper } from './RepStepper';

export function CorrectSetDialog({ set, onClose }: { set: SetLog; onClose: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const count = useRepCount(set.actualReps);

  function save(): void {
    if (count.reps === undefined) return;
    dispatch(setCorrected({ index: set.index, reps: count.reps }));
    onClose();
  }

  return (
    <Dialog title={`Correct set ${set.index + 1}`} onClose={onClose}>
      <Text tone="second">{`The target was ${repsOf(set.targetReps, exerciseOf(set))}.`}</Text>
      <RepStepper count={count} labels={['One fewer', 'One more']}>
        <RepField label="Reps" count={count} onSubmit={save} />
      </RepStepper>
      <DialogButtons onCancel={onClose}>
        <Button label="Save" disabled={count.reps === undefined} onPress={save} />
      </DialogButtons>
    </Dialog>
  );
}
