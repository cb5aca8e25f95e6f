import type { ShareableView, ShareOutcome } from '@/services/share/types';
import type { AppThunk } from '../types';

export const shareAsText =
  (text: string): AppThunk<Promise<ShareOutcome>> =>
  (_dispatch, _getState, { share }) =>
    share.sendText(text);

export const shareAsImage =
  (card: ShareableView, name: string): AppThunk<Promise<ShareOutcome>> =>
  (_dispatch, _getState, { share }) =>
    share.sendImage(card, name);
