import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

/** The folder of `shareFile`, the picker's and an import's copies, and version 1's backups and images. */
const IN_CACHE = /^(shared|DocumentPicker|incoming-track-\d+|pull-up-coach-.*\.json|pull-ups-.*\.png)$/;
/** The iOS picker's first copy of each file, and version 1's images. */
const IN_IOS_TMP = /^(.*-Inbox|ReactNative)$/;

/** Version 1 put its images here whenever this had more room than the internal cache. */
const androidExternalCache = (): Directory =>
  new Directory(
    Paths.cache.uri.replace(/\/data\/user\/(\d+)\/([^/]+)\//, '/storage/emulated/$1/Android/data/$2/'),
  );

async function deleteFrom(folder: Directory, names: RegExp): Promise<void> {
  const copies = folder.exists ? folder.list().filter(({ name }) => names.test(name)) : [];
  await Promise.allSettled(copies.map(async (entry) => entry.delete()));
}

/** Deletes the copies that sharing and picking leave behind. Any that resists is tried at the next launch. */
export async function clearCachedCopies(): Promise<void> {
  await Promise.allSettled([
    deleteFrom(Paths.cache, IN_CACHE),
    Platform.OS === 'ios'
      ? deleteFrom(new Directory(Paths.document.parentDirectory, 'tmp'), IN_IOS_TMP)
      : deleteFrom(androidExternalCache(), IN_CACHE),
  ]);
}
