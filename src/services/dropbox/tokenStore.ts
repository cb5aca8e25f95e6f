import * as SecureStore from 'expo-secure-store';

const options = (): SecureStore.SecureStoreOptions => ({
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
});

export const readSecret = (key: string): Promise<string | null> => SecureStore.getItemAsync(key, options());

export const writeSecret = (key: string, value: string | null): Promise<void> =>
  value === null
    ? SecureStore.deleteItemAsync(key, options())
    : SecureStore.setItemAsync(key, value, options());
