import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { z } from 'zod';
import { MAX_BACKUP_BYTES, TOO_LARGE, type Backup } from '@/types/backup';
import { parseJson } from '@/lib/json';
import { FORMAT_VERSION } from '../keys';
import { migrate } from '../migrations';
import { checkData } from './checkData';
import { checkLists } from './checkLists';
import { fillIn } from './fillIn';
import { checkShape } from './limits';
import { parseMeta, parseParts } from './parseParts';

const envelopeSchema = z.looseObject({ meta: z.looseObject({}) });

function textOf(bytes: Uint8Array): string {
  try {
    return new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Error('This file is not a backup: it is not UTF-8 or UTF-16 text.');
  }
}

function jsonOf(text: string): unknown {
  checkShape(text);
  const value = parseJson(text);
  if (value !== undefined) return value;
  if (text.trim() === '') throw new Error('This file is not a backup: it is empty.');
  throw new Error(
    text.trimStart().startsWith('{')
      ? 'This file is not a whole backup: its JSON is cut short or broken.'
      : 'This file is not a backup: it is not JSON.',
  );
}

/** The one way in for a file, an upload and a download alike. It throws a sentence that names the fault. */
export function readBackup(bytes: Uint8Array): Backup {
  if (bytes.length > MAX_BACKUP_BYTES) throw new Error(TOO_LARGE);
  const file = envelopeSchema.safeParse(jsonOf(textOf(bytes))).data;
  if (!file) throw new Error('This file is not a backup from this app: it has no "meta" header.');

  // A newer file may differ in any other way, so this comes first.
  const { schemaVersion } = file.meta;
  if (typeof schemaVersion === 'number' && schemaVersion > FORMAT_VERSION) {
    throw new Error('This backup needs a newer app version.');
  }
  checkLists(file);
  const meta = parseMeta(file.meta);
  const data = parseParts(migrate(file, meta.schemaVersion));
  checkData(data);
  return { meta, data: fillIn(data) };
}
