// The system's file picker. It hands over a copy in the cache, under a generated name.
import { posix } from 'node:path';
import { Platform } from 'react-native';
import { disk, File, Paths } from './expo-file-system';

/** `size` overrides the size that the picker reports, so that a huge file needs no memory. */
export interface PickedFile {
  name: string;
  content: string | Uint8Array;
  size?: number;
  mimeType?: string;
}

let next: PickedFile[] | Error | null = null;
let picks = 0;
beforeEach(() => void (next = null));

/** What the trainee chooses the next time that the picker opens. Without it, they cancel. */
export const pickNext = (files: PickedFile[] | Error) => void (next = files);

export async function getDocumentAsync({ multiple = false, copyToCacheDirectory = true } = {}) {
  const chosen = next;
  next = null;
  if (chosen instanceof Error) throw chosen;
  if (!chosen) return { canceled: true, assets: null };

  const assets = chosen.slice(0, multiple ? undefined : 1).map(({ name, content, size, mimeType }) => {
    const bytes = typeof content === 'string' ? Buffer.from(content) : content;
    // Only Android can point at the original.
    const isCopy = copyToCacheDirectory || Platform.OS === 'ios';
    const uri = isCopy
      ? new File(Paths.cache, 'DocumentPicker', `pick-${++picks}${posix.extname(name)}`).uri
      : `content://documents/${++picks}`;
    const file = new File(uri);
    if (isCopy) {
      file.create({ intermediates: true });
      file.writeSync(bytes);
    } else disk.files.set(file.path, bytes);
    return { name, uri, size: size ?? bytes.length, mimeType, lastModified: Date.now() };
  });
  return { canceled: false, assets };
}
