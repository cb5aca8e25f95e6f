/** The system share sheet. `failure` makes the next call reject. */
export const shareSheet = {
  files: [] as { url: string; mimeType?: string; UTI?: string; dialogTitle?: string }[],
  failure: null as Error | null,
};

export const isAvailableAsync = async () => true;

/** As on a phone, it takes local files only, and resolves whether or not the trainee picks an app. */
export async function shareAsync(url: string, options = {}) {
  const { failure } = shareSheet;
  shareSheet.failure = null;
  if (failure) throw failure;
  if (!url.startsWith('file://')) throw new Error(`Only local file URLs are supported, got '${url}'.`);
  shareSheet.files.push({ url, ...options });
}

beforeEach(() => void Object.assign(shareSheet, { files: [], failure: null }));
