import AsyncStorage from '@react-native-async-storage/async-storage';

/** The part of AsyncStorage that the database uses. It trusts no call to write two keys atomically. */
export type KeyValue = Pick<
  typeof AsyncStorage,
  'getAllKeys' | 'getItem' | 'multiGet' | 'setItem' | 'removeItem' | 'multiRemove'
>;

export type Writer = Pick<KeyValue, 'setItem' | 'removeItem'>;

export const deviceKeyValue: KeyValue = AsyncStorage;
