import type { ReactElement } from 'react';
import { useStore } from 'react-redux';
import { goHome } from '@/hooks/navigation';
import { askToConfirm, showToast } from '@/hooks/overlays';
import { useAsyncTask } from '@/hooks/useAsyncTask';
import { useNow } from '@/hooks/useNow';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { HOUR_MS, toInstant } from '@/lib/calendar';
import { instantText } from '@/lib/text';
import { storageProblem, UNDO_RESTORE_MS } from '@/store/app/storage';
import { selectHasChangedSinceRestore, undoRestore } from '@/store/backup/undo';
import type { RootState } from '@/store/types';
import { Button } from '../ui/Button';
import { Hairline } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';

const askToLoseChanges = (): Promise<boolean> =>
  askToConfirm({
    title: 'Undo the restore?',
    message:
      'Your data goes back to how it was before the restore, and what you have logged or changed since is erased. To keep that, save a backup file first.',
    label: 'Replace my data',
    kind: 'danger',
  });

export function UndoRestore(): ReactElement | null {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const restoredAt = useAppSelector(({ app }) => app.lastRestore?.at);
  const now = useNow(HOUR_MS);
  const { busyWith, failure, run } = useAsyncTask();
  if (restoredAt === undefined || now > restoredAt + UNDO_RESTORE_MS) return null;

  async function undo(): Promise<void> {
    if (selectHasChangedSinceRestore(store.getState()) && !(await askToLoseChanges())) return;
    run('Undoing', async () => {
      await dispatch(undoRestore());
      goHome();
      showToast({ message: 'Your earlier data is back.' });
    });
  }

  return (
    <>
      <Hairline />
      <Text variant="small" tone="second">
        {`You restored a backup on ${instantText(toInstant(restoredAt))}. The data that it replaced is kept for a week.`}
      </Text>
      <Button kind="secondary" icon="rotate-ccw" label="Undo restore" onPress={() => void undo()} />
      {busyWith !== null && <Spinner label={busyWith} />}
      {failure && (
        <Notice tone="danger" message={`The restore was not undone. ${storageProblem(failure.message)}`} />
      )}
    </>
  );
}
