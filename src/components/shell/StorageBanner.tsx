import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { showToast } from '@/hooks/overlays';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { setAsideNoticed } from '@/store/app/slice';
import { saveData, saveSetAside } from '@/store/app/storage';
import { causeOf } from '@/lib/errors';
import { SaveBackupButton } from '../backup/SaveBackupButton';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

function SaveFailure({ cause }: { cause: string }): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <Notice
      tone="danger"
      message={`Your latest changes are not saved. ${cause} They are kept while the app stays open.`}
    >
      <SaveBackupButton />
      <Button kind="secondary" label="Retry" onPress={() => void dispatch(saveData())} />
    </Notice>
  );
}

function DamageReport({ count }: { count: number }): ReactElement {
  const dispatch = useAppDispatch();
  const saveCopy = (): void =>
    void dispatch(saveSetAside()).catch((error) => showToast({ message: causeOf(error) }));
  return (
    <Notice
      tone="caution"
      message="Some stored data could not be read. It has been set aside, and the rest is intact."
    >
      <Button kind="secondary" label="Save a copy" onPress={saveCopy} />
      <Button kind="secondary" label="OK" onPress={() => dispatch(setAsideNoticed(count))} />
    </Notice>
  );
}

/** Above the screens, for as long as a write has failed or unreadable data is unacknowledged. */
export function StorageBanner({ children }: { children: ReactNode }): ReactElement {
  const saveError = useAppSelector(({ app }) => app.saveError);
  const setAsideCount = useAppSelector(({ app }) => app.setAsideCount);
  const setAsideSeen = useAppSelector(({ data }) => data.setAsideSeen);
  const insets = useSafeAreaInsets();
  const isShown = saveError !== null || setAsideCount > setAsideSeen;
  return (
    <>
      {isShown && (
        // At large text it scrolls, so that a workout can go on beneath it.
        <ScrollView className="max-h-[36%] shrink-0 grow-0" style={{ marginTop: insets.top }}>
          <View className="w-full max-w-column self-center px-4 pt-2">
            {saveError !== null ? <SaveFailure cause={saveError} /> : <DamageReport count={setAsideCount} />}
          </View>
        </ScrollView>
      )}
      <SafeAreaInsetsContext value={isShown ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </>
  );
}
