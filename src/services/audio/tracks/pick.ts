import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import type { PickedAudio } from './types';

/** Empty if the trainee cancels. */
export async function pickAudioFiles(): Promise<PickedAudio[]> {
  const { assets } = await getDocumentAsync({
    // Some Android providers file Ogg under "application".
    type: ['audio/*', 'application/ogg'],
    multiple: true,
    // Android would copy every file on its main thread, and refuse them all if one did not fit.
    copyToCacheDirectory: Platform.OS === 'ios',
    base64: false,
  });
  return assets ?? [];
}
