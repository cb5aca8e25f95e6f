import { useEffect, useState, type ReactElement } from 'react';
import { BackHandler, Keyboard, View } from 'react-native';
import { onHardwareBack } from '@/hooks/hardwareBack';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { lockWording } from '@/services/lock/wording';
import { unlockWithPasscode } from '@/store/lock/attempts';
import { readPasscode } from '@/store/lock/passcode';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Header } from '../ui/Header';
import { Notice } from '../ui/Notice';
import { Page } from '../ui/Page';
import { BiometricKey } from './BiometricKey';
import { PasscodeEntry, WRONG_PASSCODE } from './PasscodeEntry';
import { RestCountdown } from './RestCountdown';

const STARTING_OVER = `${lockWording.whenForgotten}. That erases the passcode and your data. You can then restore a backup, if you have one.`;

export function LockScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const isUnreadable = useAppSelector(({ lock }) => lock.status === 'unreadable');
  const problem = useAppSelector(({ lock }) => lock.problem);
  const usesBiometrics = useAppSelector(({ data }) => data.security.biometricEnabled);
  const [showsHelp, setShowsHelp] = useState(false);

  useEffect(() => {
    Keyboard.dismiss();
    // Back would otherwise leave the hidden screen.
    return onHardwareBack(BackHandler.exitApp);
  }, []);

  return (
    <Page dense>
      <Header eyebrow="Pull-Up Coach" title="Locked" actions={<RestCountdown />} />
      {problem !== null && <Notice tone="danger" message={problem} />}
      {isUnreadable ? (
        <>
          <Notice message={`If this keeps happening: ${STARTING_OVER}`} />
          <View className="grow" />
          <Button label="Retry" onPress={() => void dispatch(readPasscode())} />
        </>
      ) : (
        <>
          {showsHelp ? (
            <View className="grow justify-center" aria-live="polite">
              <EmptyState icon="key" message={`A passcode cannot be recovered. ${STARTING_OVER}`} />
            </View>
          ) : (
            <PasscodeEntry
              prompt="Enter your passcode"
              corner={usesBiometrics && <BiometricKey />}
              onEntered={async (code) =>
                (await dispatch(unlockWithPasscode(code))) ? undefined : WRONG_PASSCODE
              }
            />
          )}
          <Button
            kind="quiet"
            label={showsHelp ? 'Back to the keypad' : 'Forgot your passcode?'}
            onPress={() => setShowsHelp(!showsHelp)}
          />
        </>
      )}
    </Page>
  );
}
