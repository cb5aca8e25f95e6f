import { download } from './download';
import type { SaveOutcome } from './types';

export async function saveTextFile(name: string, json: string): Promise<SaveOutcome> {
  download(name, new Blob([json], { type: 'application/json' }));
  return 'handedOver';
}
