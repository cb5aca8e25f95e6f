export { biometricsProblem, passesBiometrics } from './biometrics';
export { readClocks } from '../clocks';
export { hashPasscode, newSalt } from './hashing';
export { deleteSecret, readSecret, writeSecret } from './secret';
export { hideFromRecents, onActiveChange } from './switcher';
