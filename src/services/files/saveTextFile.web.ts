import { download } from './download';

export async function saveTextFile(name: string, json: string): Promise<void> {
  download(name, new Blob([json], { type: 'application/json' }));
}
