import { Platform } from 'react-native';
import type { Directory, File } from './fakes/expo-file-system';
import { shareSheet } from './fakes/expo-sharing';

/** The text of each file that left the app: through the iOS share sheet, or into the folder picked on Android. */
export const savedTexts = (folder: Directory): string[] =>
  Platform.OS === 'ios'
    ? shareSheet.files.map(({ text }) => text)
    : folder.list().map((file) => (file as File).textSync());
