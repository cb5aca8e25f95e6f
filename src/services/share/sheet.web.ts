import { download } from '../files/download';
import type { ShareableView, ShareOutcome } from './types';

/** False if the browser has no share sheet, or will not open it for this. */
async function offer(content: ShareData): Promise<boolean> {
  if (!navigator.canShare?.(content)) return false;
  try {
    await navigator.share(content);
    return true;
  } catch (error) {
    const { name } = error as DOMException;
    if (name !== 'AbortError' && name !== 'NotAllowedError') throw error;
    // The trainee closed the sheet, or the tap was too long ago to open it.
    return name === 'AbortError';
  }
}

export async function sendText(text: string): Promise<ShareOutcome> {
  if (await offer({ text })) return 'offered';
  // A page served without HTTPS has no clipboard.
  if (!navigator.clipboard) {
    download('pull-up-workout.txt', new Blob([text], { type: 'text/plain' }));
    return 'downloaded';
  }
  await navigator.clipboard.writeText(text);
  return 'copied';
}

export async function sendImage(view: ShareableView, name: string): Promise<ShareOutcome> {
  const { captureRef } = await import('react-native-view-shot');
  const picture = await fetch(await captureRef(view, { format: 'png', result: 'data-uri' }));
  const file = new File([await picture.blob()], `${name}.png`, { type: 'image/png' });
  if (await offer({ files: [file] })) return 'offered';
  download(file.name, file);
  return 'downloaded';
}
