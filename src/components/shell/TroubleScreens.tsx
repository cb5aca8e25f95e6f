import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { retakeTab } from '@/store/app/storage';
import { selectIsLocked } from '@/store/lock/selectors';
import { SaveBackupButton } from '../backup/SaveBackupButton';
import { Button } from '../ui/Button';
import { Header } from '../ui/Header';
import { Notice } from '../ui/Notice';
import { Page } from '../ui/Page';
import { Text } from '../ui/Text';

/** The buttons scroll with the text, which a keyboard could not otherwise reach at a large size. */
function TroublePage({
  title,
  actions,
  children,
}: Record<'actions' | 'children', ReactNode> & { title: string }): ReactElement {
  return (
    <Page>
      <Header eyebrow="Pull-Up Coach" title={title} />
      {children}
      <View className="mt-auto gap-2">{actions}</View>
    </Page>
  );
}

export function FailureScreen({ cause, onRetry }: { cause: string; onRetry: () => void }): ReactElement {
  const canSaveBackup = useAppSelector((state) => state.app.loadError === null && !selectIsLocked(state));
  return (
    <TroublePage
      title="Something went wrong"
      actions={
        <>
          {canSaveBackup && <SaveBackupButton />}
          <Button label="Retry" onPress={onRetry} />
        </>
      }
    >
      <Notice tone="danger" message={cause} />
      <Text tone="second">Your stored workouts have not been changed.</Text>
    </TroublePage>
  );
}

export function OtherTabScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const hasUnsaved = useAppSelector((state) => state.app.saveError !== null && !selectIsLocked(state));
  return (
    <TroublePage
      title="Open in another tab"
      actions={<Button label="Use here" onPress={() => dispatch(retakeTab())} />}
    >
      <Text tone="second">The app runs in one tab at a time, so that no workout overwrites another.</Text>
      {hasUnsaved && (
        <Notice tone="caution" message="This tab holds changes that could not be saved.">
          <SaveBackupButton />
        </Notice>
      )}
    </TroublePage>
  );
}

export function UnknownPageScreen(): ReactElement {
  return (
    <TroublePage
      title="No such page"
      actions={<Button label="Go to Home" onPress={() => router.replace('/')} />}
    >
      <Text tone="second">This address leads nowhere in the app.</Text>
    </TroublePage>
  );
}
