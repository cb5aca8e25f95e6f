import { Directory } from 'expo-file-system';

/** Phones only. Null if the trainee cancels, which iOS and Android reject with different codes. */
export const pickDirectory = (): Promise<Directory | null> =>
  Directory.pickDirectoryAsync().catch((error: { code?: string }) => {
    if (error.code?.endsWith('CANCELLED')) return null;
    throw error;
  });
