import {
  authenticateAsync,
  getEnrolledLevelAsync,
  hasHardwareAsync,
  isEnrolledAsync,
  SecurityLevel,
} from 'expo-local-authentication';

/** Why the sensor cannot be used just now, or null if it can. */
export async function biometricsProblem(): Promise<string | null> {
  if (!(await hasHardwareAsync())) return 'This phone has no sensor that the app may use.';
  if (!(await isEnrolledAsync())) return 'Add a fingerprint or face in the phone’s settings first.';
  const isWeak = (await getEnrolledLevelAsync()) === SecurityLevel.BIOMETRIC_WEAK;
  return isWeak ? 'This phone’s face unlock is not secure enough. Add a fingerprint in its settings.' : null;
}

/** The phone's own passcode is never accepted instead. */
export async function passesBiometrics(promptMessage: string): Promise<boolean> {
  const { success } = await authenticateAsync({
    promptMessage,
    disableDeviceFallback: true,
    fallbackLabel: '',
    biometricsSecurityLevel: 'strong',
  });
  return success;
}
