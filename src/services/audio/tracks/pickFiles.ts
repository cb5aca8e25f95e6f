import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import type { PickedFile } from './types';

const TYPES = [
  'audio/*',
  // Systems file Ogg and playlists under "application", and audio in these containers under "video".
  ...['application/ogg', 'application/vnd.apple.mpegurl', 'application/x-mpegurl'],
  ...['video/webm', 'video/mp4', 'video/quicktime', 'video/x-matroska'],
  ...Platform.select({ web: ['.m3u', '.m3u8', '.mka', '.oga', '.opus', '.m4b'], default: [] }),
];

/** Empty if the trainee cancels. */
export async function pickAudioFiles(): Promise<PickedFile[]> {
  // Android would copy every file on its main thread, and refuse them all if one did not fit.
  const isPickerCopy = Platform.OS === 'ios';
  const { assets } = await getDocumentAsync({
    type: TYPES,
    multiple: true,
    copyToCacheDirectory: isPickerCopy,
    base64: false,
  });
  return (assets ?? []).map(({ name, uri, size, file }) => ({
    name,
    folder: '',
    uri,
    size,
    file,
    isPickerCopy,
  }));
}
