import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { shareFile } from '../files/shareFile';
import type { ShareableView, ShareOutcome } from './types';

/** expo-sharing takes only files, so text goes through React Native's own sheet. */
export async function sendText(message: string): Promise<ShareOutcome> {
  await Share.share({ message });
  return 'offered';
}

export async function sendImage(view: ShareableView, name: string): Promise<ShareOutcome> {
  // The library's own temporary files would lie where the app cannot be sure to delete them.
  const png = await captureRef(view, { format: 'png', result: 'base64' });
  await shareFile(`${name}.png`, (file) => file.write(png, { encoding: 'base64' }), {
    mimeType: 'image/png',
    UTI: 'public.png',
  });
  return 'offered';
}
