import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { ShareableView, ShareOutcome } from './types';

/** expo-sharing takes only files, so text goes through React Native's own sheet. */
export async function sendText(message: string): Promise<ShareOutcome> {
  await Share.share({ message });
  return 'offered';
}

export async function sendImage(view: ShareableView, name: string): Promise<ShareOutcome> {
  const path = await captureRef(view, { format: 'png', fileName: name });
  // iOS answers with a bare path.
  await shareAsync(path.startsWith('file://') ? path : `file://${path}`, {
    mimeType: 'image/png',
    UTI: 'public.png',
  });
  return 'offered';
}
