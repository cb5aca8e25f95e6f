import { useState, type ReactElement } from 'react';
import { showToast } from '@/hooks/overlays';
import { useAppDispatch } from '@/hooks/useStore';
import { toLocalDate } from '@/lib/calendar';
import { discardTest } from '@/store/history/discard';
import { testCorrected } from '@/store/history/rules';
import { parseCount } from '@/training/typedInput';
import { limits } from '@/types/limits';
import type { MaxTest } from '@/types/profile';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { DialogButtons } from '../ui/DialogButtons';
import { LabelledInput } from '../ui/LabelledInput';
import { DateField, usePastDate } from './DateField';

export function MaxTestDialog({ test, onClose }: { test: MaxTest; onClose: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const [text, setText] = useState(String(test.reps));
  const date = usePastDate(toLocalDate(Date.parse(test.takenAt)));
  const { value: reps, error } = parseCount(text, limits.testReps);

  function save(): void {
    if (reps === undefined || date.value === undefined) return;
    dispatch(testCorrected({ id: test.id, reps, localDate: date.value, now: Date.now() }));
    onClose();
  }

  function remove(): void {
    showToast({ message: 'Test removed.', action: { label: 'Undo', run: dispatch(discardTest(test)) } });
    onClose();
  }

  return (
    <Dialog title={test.estimated ? 'Correct this estimate' : 'Correct this test'} onClose={onClose}>
      <LabelledInput
        label="Max reps"
        inputMode="numeric"
        selectTextOnFocus
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={save}
      />
      <DateField field={date} />
      <DialogButtons onCancel={onClose}>
        <Button label="Save" onPress={save} />
        <Button kind="danger" icon="trash-2" label="Remove test" onPress={remove} />
      </DialogButtons>
    </Dialog>
  );
}
