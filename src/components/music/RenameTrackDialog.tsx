import { useState, type ReactElement } from 'react';
import { useAppDispatch } from '@/hooks/useStore';
import { tidyTag, titleFor } from '@/lib/music/trackText';
import { trackRenamed } from '@/store/library/rules';
import { musicLimits, type Track } from '@/types/music';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { DialogButtons } from '../ui/DialogButtons';
import { LabelledInput } from '../ui/LabelledInput';

export function RenameTrackDialog({ track, onClose }: { track: Track; onClose: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const [title, setTitle] = useState(track.title);
  const [artist, setArtist] = useState(track.artist ?? '');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const hasTitle = tidyTag(title) !== '';
  const fileTitle = track.fileName && titleFor(undefined, track.fileName);

  function save(): void {
    setWasSubmitted(true);
    if (!hasTitle) return;
    dispatch(trackRenamed({ id: track.id, title, artist }));
    onClose();
  }

  const field = { maxLength: musicLimits.textLength, autoCorrect: false, onSubmitEditing: save };
  return (
    <Dialog title="Edit track" onClose={onClose}>
      <LabelledInput
        {...field}
        label="Title"
        value={title}
        onChangeText={setTitle}
        error={wasSubmitted && !hasTitle ? 'Give the track a title.' : undefined}
      />
      {fileTitle && fileTitle !== track.title ? (
        <Button
          kind="secondary"
          icon="file"
          label="Use the file's name"
          onPress={() => setTitle(fileTitle)}
        />
      ) : null}
      <LabelledInput {...field} label="Artist" value={artist} onChangeText={setArtist} />
      <DialogButtons onCancel={onClose}>
        <Button label="Save" onPress={save} />
      </DialogButtons>
    </Dialog>
  );
}
