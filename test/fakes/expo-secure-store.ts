// The keychain and the Android keystore. Its values outlast `phoneStorage.reset()`, as on an iOS reinstall.
import { AppState, Platform } from 'react-native';

export const AFTER_FIRST_UNLOCK = 0;
export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;
export const WHEN_UNLOCKED = 5;
export const WHEN_UNLOCKED_THIS_DEVICE_ONLY = 6;

const IOS_VALUE_BYTES = 2048;
const isIos = Platform.OS === 'ios';

const fresh = () => ({
  values: new Map<string, string>(),
  /** The `keychainAccessible` of each key, which a later write changes only by naming another. */
  access: new Map<string, number>(),
  failReads: false,
  /** Removals fail too. */
  failWrites: false,
});

export const keychain = fresh();
beforeEach(() => void Object.assign(keychain, fresh()));

function checkKey(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore.');
}

/** The background stands for a locked phone. */
function checkAccess(access = AFTER_FIRST_UNLOCK) {
  if (isIos && access >= WHEN_UNLOCKED && AppState.currentState === 'background')
    throw new Error('User interaction is not allowed.');
}

export const isAvailableAsync = async () => true;

export async function getItemAsync(key) {
  checkKey(key);
  if (keychain.failReads) throw new Error('Could not decrypt the value.');
  checkAccess(keychain.access.get(key));
  return keychain.values.get(key) ?? null;
}

export async function setItemAsync(key, value, { keychainAccessible = undefined } = {}) {
  checkKey(key);
  if (typeof value !== 'string') throw new Error('Invalid value provided to SecureStore.');
  if (keychain.failWrites || (isIos && Buffer.byteLength(value) > IOS_VALUE_BYTES))
    throw new Error('Could not encrypt the value.');
  const access = keychainAccessible ?? keychain.access.get(key) ?? WHEN_UNLOCKED;
  checkAccess(access);
  keychain.access.set(key, access);
  keychain.values.set(key, value);
}

export async function deleteItemAsync(key) {
  checkKey(key);
  if (keychain.failWrites) throw new Error('Could not delete the value.');
  keychain.values.delete(key);
  keychain.access.delete(key);
}
