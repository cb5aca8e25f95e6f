import { useState, type ReactElement } from 'react';
import { useAsyncTask } from '@/hooks/useAsyncTask';
import { useAppDispatch } from '@/hooks/useStore';
import { saveBackupFile } from '@/store/backup/save';
import { Button } from '../ui/Button';
import { ErrorText } from '../ui/ErrorText';
import { Text } from '../ui/Text';

/** It shows its own outcome, since no toast is seen from a dialog or the crash screen. */
export function SaveBackupButton({ kind = 'secondary' }: { kind?: 'primary' | 'secondary' }): ReactElement {
  const dispatch = useAppDispatch();
  const { failure, run } = useAsyncTask();
  const [isSaved, setSaved] = useState(false);

  async function save(): Promise<void> {
    setSaved(false);
    setSaved((await dispatch(saveBackupFile())) === 'saved');
  }

  return (
    <>
      <Button kind={kind} icon="download" label="Save backup file" onPress={() => run('Saving', save)} />
      {isSaved && (
        <Text role="status" aria-live="polite" variant="small" tone="passed" className="w-full">
          Backup saved.
        </Text>
      )}
      {failure && <ErrorText className="w-full">{`The backup was not saved. ${failure.message}`}</ErrorText>}
    </>
  );
}
