export { biometricsProblem, passesBiometrics } from './biometrics';
export { hashPasscode, newSalt } from './hashing';
export { deleteSecret, readSecret, writeSecret } from './secret';
export { hideFromRecents, onActiveChange, readClocks } from './switcher';
