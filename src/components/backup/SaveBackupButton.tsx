import type { ReactElement } from 'react';
import { useAsyncTask } from '@/hooks/useAsyncTask';
import { useAppDispatch } from '@/hooks/useStore';
import { saveBackupFile } from '@/store/backup/save';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

/** It shows its own failure, since the crash screen has no toasts. */
export function SaveBackupButton({ kind = 'secondary' }: { kind?: 'primary' | 'secondary' }): ReactElement {
  const dispatch = useAppDispatch();
  const { failure, run } = useAsyncTask();
  return (
    <>
      <Button
        kind={kind}
        icon="download"
        label="Save backup file"
        onPress={() => run('Saving', () => dispatch(saveBackupFile()))}
      />
      {failure && (
        <Text role="alert" variant="small" tone="danger" className="w-full">
          {`The backup was not saved. ${failure.message}`}
        </Text>
      )}
    </>
  );
}
