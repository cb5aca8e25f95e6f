// The fingerprint or face sensor. A failure resolves rather than rejects.
const fresh = () => ({
  hasHardware: true,
  isEnrolled: true,
  /** Android's camera-only face unlock. */
  isWeak: false,
  /** What the person does at the system's prompt. */
  answer: 'match' as 'match' | 'cancel' | 'lockout' | 'devicePasscode',
  prompts: 0,
});

export const sensor = fresh();
beforeEach(() => void Object.assign(sensor, fresh()));

export const hasHardwareAsync = async () => sensor.hasHardware;
export const isEnrolledAsync = async () => sensor.hasHardware && sensor.isEnrolled;

export const SecurityLevel = { NONE: 0, SECRET: 1, BIOMETRIC_WEAK: 2, BIOMETRIC_STRONG: 3 };

export async function getEnrolledLevelAsync() {
  if (!(await isEnrolledAsync())) return SecurityLevel.SECRET;
  return sensor.isWeak ? SecurityLevel.BIOMETRIC_WEAK : SecurityLevel.BIOMETRIC_STRONG;
}

/** Unless told not to, the system takes the phone's own passcode as well. */
export async function authenticateAsync({
  disableDeviceFallback = false,
  biometricsSecurityLevel = 'weak',
} = {}) {
  sensor.prompts += 1;
  if (sensor.answer === 'devicePasscode' && !disableDeviceFallback) return { success: true };
  const isTooWeak = sensor.isWeak && biometricsSecurityLevel === 'strong';
  if (isTooWeak || !(await isEnrolledAsync())) return { success: false, error: 'not_enrolled' };
  if (sensor.answer === 'match') return { success: true };
  return { success: false, error: sensor.answer === 'lockout' ? 'lockout' : 'user_cancel' };
}
