import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { mixNameProblem } from '@/lib/music/mixNames';
import { tidyTag } from '@/lib/music/trackText';
import { mixSaved } from '@/store/library/rules';
import { selectMixes } from '@/store/library/selectors';
import { musicLimits, type Mix } from '@/types/music';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { DialogButtons } from '../ui/DialogButtons';
import { LabelledInput } from '../ui/LabelledInput';

interface Props {
  /** A mix to rename, or the tracks of a new one. */
  mix: Mix | Pick<Mix, 'trackIds'>;
  onSaved?: (mix: Mix) => void;
  onClose: () => void;
}

export function MixNameDialog({ mix, onSaved, onClose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const isNew = !('id' in mix);
  const [id] = useState(() => (isNew ? randomUUID() : mix.id));
  const [name, setName] = useState(isNew ? '' : mix.name);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const others = useAppSelector(selectMixes).filter((each) => each.id !== id);
  const problem =
    isNew && others.length >= musicLimits.mixes
      ? `There is room for ${musicLimits.mixes} mixes. Delete one first.`
      : mixNameProblem(tidyTag(name), others);

  function save(): void {
    setWasSubmitted(true);
    if (problem) return;
    const saved = { id, name: tidyTag(name), trackIds: mix.trackIds };
    dispatch(mixSaved(saved));
    onClose();
    onSaved?.(saved);
  }

  return (
    <Dialog title={isNew ? 'New mix' : 'Rename mix'} onClose={onClose}>
      <LabelledInput
        autoFocus
        label="Mix name"
        value={name}
        maxLength={musicLimits.mixNameLength}
        returnKeyType="done"
        error={wasSubmitted ? problem : undefined}
        onChangeText={setName}
        onSubmitEditing={save}
      />
      <DialogButtons onCancel={onClose}>
        <Button label={isNew ? 'Create mix' : 'Save'} onPress={save} />
      </DialogButtons>
    </Dialog>
  );
}
