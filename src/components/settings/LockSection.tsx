import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { showToast } from '@/hooks/overlays';
import { useBiometricsProblem } from '@/hooks/useBiometricsProblem';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { lockWording } from '@/services/lock/wording';
import { enableBiometrics } from '@/store/lock/biometrics';
import { selectHasPasscode } from '@/store/lock/selectors';
import { biometricsSwitched } from '@/store/lock/slice';
import { Card, Hairline } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { LinkRow, SwitchRow } from '../ui/Rows';
import { Section } from '../ui/Section';

export function LockSection(): ReactElement {
  const dispatch = useAppDispatch();
  const hasPasscode = useAppSelector(selectHasPasscode);
  const problem = useAppSelector(({ lock }) => lock.problem);
  const usesBiometrics = useAppSelector(({ data }) => data.security.biometricEnabled);
  const sensorProblem = useBiometricsProblem();
  const obstacle = sensorProblem ?? (hasPasscode ? null : 'Set a passcode first.');

  async function switchBiometrics(isOn: boolean): Promise<void> {
    if (!isOn) dispatch(biometricsSwitched(false));
    else if (!(await dispatch(enableBiometrics())))
      showToast({ message: 'Your fingerprint or face was not confirmed, so this stays off.' });
  }

  return (
    <Section label="Lock">
      <Card>
        <SwitchRow
          icon="lock"
          label="Passcode"
          detail="At launch and after 60 s away"
          value={hasPasscode}
          onChange={(isOn) => router.navigate(isOn ? '/passcode' : '/passcode?action=off')}
        />
        <Hairline />
        {hasPasscode && (
          <>
            <LinkRow icon="key" label="Change passcode" onPress={() => router.navigate('/passcode')} />
            <Hairline />
          </>
        )}
        <SwitchRow
          icon="unlock"
          label="Biometric unlock"
          detail={obstacle ?? 'Your fingerprint or face instead of the passcode'}
          disabled={obstacle !== null}
          value={usesBiometrics && obstacle === null}
          onChange={(isOn) => void switchBiometrics(isOn)}
        />
        {lockWording.caveat !== null && <Notice message={lockWording.caveat} />}
        {problem !== null && <Notice tone="danger" message={problem} />}
      </Card>
    </Section>
  );
}
