import type { ReactElement } from 'react';
import { useAsyncTask } from '@/hooks/useAsyncTask';
import { goHomeIfRestored, useRestoreOffer } from '@/hooks/useRestoreOffer';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { restoreFromFile } from '@/store/backup/restore';
import { selectHasDataToSave } from '@/store/backup/save';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';
import { RestoreDialog } from './RestoreDialog';
import { SaveBackupButton } from './SaveBackupButton';

export function BackupFileButtons(): ReactElement {
  const dispatch = useAppDispatch();
  const hasData = useAppSelector(selectHasDataToSave);
  const { offer, confirm } = useRestoreOffer();
  const { busyWith, failure, run } = useAsyncTask();
  const restore = (): void =>
    run('Restoring', () => dispatch(restoreFromFile(confirm)).then(goHomeIfRestored));
  return (
    <>
      {hasData && <SaveBackupButton />}
      <Button
        kind={hasData ? 'secondary' : 'primary'}
        icon="upload"
        label="Restore from file"
        onPress={restore}
      />
      {busyWith !== null && !offer && <Spinner label={busyWith} />}
      {failure && <Notice tone="danger" message={failure.message} />}
      {failure && (
        <Text variant="small" tone="second">
          Your data has not been changed.
        </Text>
      )}
      {offer && <RestoreDialog offer={offer} />}
    </>
  );
}
