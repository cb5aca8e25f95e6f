import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { showToast } from '@/hooks/overlays';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { setAsideNoticed } from '@/store/app/slice';
import { saveData, saveSetAside } from '@/store/app/storage';
import { causeOf } from '@/training/wording';
import { SaveBackupButton } from '../backup/SaveBackupButton';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** Above every screen, for as long as a write has failed or unreadable data is unacknowledged. */
export function StorageBanner(): ReactElement | null {
  const dispatch = useAppDispatch();
  const saveError = useAppSelector(({ app }) => app.saveError);
  const setAsideCount = useAppSelector(({ app }) => app.setAsideCount);
  const setAsideSeen = useAppSelector(({ data }) => data.setAsideSeen);
  const { top } = useSafeAreaInsets();
  if (saveError === null && setAsideCount <= setAsideSeen) return null;

  const saveCopy = (): void =>
    void dispatch(saveSetAside()).catch((error) => showToast({ message: causeOf(error) }));
  return (
    <View className="w-full max-w-column self-center px-4" style={{ paddingTop: top + 8 }}>
      {saveError !== null ? (
        <Notice
          tone="danger"
          message={`Your latest changes are not saved. ${saveError} They are kept while the app stays open.`}
        >
          <SaveBackupButton />
          <Button label="Retry" onPress={() => void dispatch(saveData())} />
        </Notice>
      ) : (
        <Notice
          tone="caution"
          message="Some stored data could not be read. It has been set aside, and the rest is intact."
        >
          <Button kind="secondary" label="Save a copy" onPress={saveCopy} />
          <Button kind="secondary" label="OK" onPress={() => dispatch(setAsideNoticed(setAsideCount))} />
        </Notice>
      )}
    </View>
  );
}
