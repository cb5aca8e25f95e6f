import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { retakeTab } from '@/store/app/storage';
import { selectIsLocked } from '@/store/lock/selectors';
import { SaveBackupButton } from '../backup/SaveBackupButton';
import { Button } from '../ui/Button';
import { Masthead } from '../ui/Masthead';
import { Notice } from '../ui/Notice';
import { Page } from '../ui/Page';
import { Text } from '../ui/Text';

export function FailureScreen({ cause, onRetry }: { cause: string; onRetry: () => void }): ReactElement {
  const canSaveBackup = useAppSelector((state) => state.app.loadError === null && !selectIsLocked(state));
  return (
    <Page
      footer={
        <>
          {canSaveBackup && <SaveBackupButton />}
          <Button label="Retry" onPress={onRetry} />
        </>
      }
    >
      <Masthead eyebrow="Pull-Up Coach" title="Something went wrong" />
      <Notice tone="danger" message={cause} />
      <Text tone="second">Your stored workouts have not been changed.</Text>
    </Page>
  );
}

export function OtherTabScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const hasUnsaved = useAppSelector((state) => state.app.saveError !== null && !selectIsLocked(state));
  return (
    <Page footer={<Button label="Use here" onPress={() => dispatch(retakeTab())} />}>
      <Masthead eyebrow="Pull-Up Coach" title="Open in another tab" />
      <Text tone="second">The app runs in one tab at a time, so that no workout overwrites another.</Text>
      {hasUnsaved && (
        <Notice tone="caution" message="This tab holds changes that could not be saved.">
          <SaveBackupButton />
        </Notice>
      )}
    </Page>
  );
}

export function UnknownPageScreen(): ReactElement {
  return (
    <Page footer={<Button label="Go to Home" onPress={() => router.replace('/')} />}>
      <Masthead eyebrow="Pull-Up Coach" title="No such page" />
    </Page>
  );
}
