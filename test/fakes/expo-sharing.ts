import { File } from './expo-file-system';

/** The system share sheet, with each file's `text` as the chosen app read it. `failure` makes the next call reject. */
export const shareSheet = {
  files: [] as { url: string; text: string; mimeType?: string; UTI?: string; dialogTitle?: string }[],
  failure: null as Error | null,
};

/** As on a phone, it takes local files only, and resolves whether or not the trainee picks an app. */
export async function shareAsync(url: string, options = {}) {
  const { failure } = shareSheet;
  shareSheet.failure = null;
  if (failure) throw failure;
  if (!url.startsWith('file://')) throw new Error(`Only local file URLs are supported, got '${url}'.`);
  shareSheet.files.push({ url, text: await new File(url).text(), ...options });
}

beforeEach(() => void Object.assign(shareSheet, { files: [], failure: null }));
