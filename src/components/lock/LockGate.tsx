import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAppSelector } from '@/hooks/useStore';
import { selectHasPasscode, selectIsLocked } from '@/store/lock/selectors';
import { concealed } from './concealed';
import { LockScreen } from './LockScreen';
import { SwitcherCover } from './SwitcherCover';

/** Mounts no screen before the first unlock. Later locks only hide them, so nothing typed is lost. */
export function LockGate({ children }: { children: ReactNode }): ReactElement {
  const isLocked = useAppSelector(selectIsLocked);
  const isReading = useAppSelector(({ lock }) => lock.status === 'reading');
  const needsCover = useAppSelector((state) => selectHasPasscode(state) && !state.lock.isActive);
  const [hasOpened, setOpened] = useState(false);
  if (!isLocked && !hasOpened) setOpened(true);

  return (
    <>
      {hasOpened && (
        <View style={[{ flex: 1 }, isLocked && concealed]} aria-hidden={isLocked} collapsable={false}>
          {children}
        </View>
      )}
      {isLocked && !isReading && <LockScreen />}
      {!isLocked && needsCover && <SwitcherCover />}
    </>
  );
}
