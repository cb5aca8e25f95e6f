import type { ShareableView, ShareOutcome } from '@/services/share/types';
import { shareText } from '@/training/shareText';
import type { Session } from '@/types/workout';
import { selectPlanNames } from '../history/selectors';
import type { AppThunk } from '../types';

export const shareAsText =
  (session: Session): AppThunk<Promise<ShareOutcome>> =>
  (_dispatch, getState, { share }) =>
    share.sendText(shareText(session, selectPlanNames(getState()).get(session.planId)));

export const shareAsImage =
  (session: Session, card: ShareableView): AppThunk<Promise<ShareOutcome>> =>
  (_dispatch, _getState, { share }) =>
    share.sendImage(card, `pull-ups-${session.localDate}`);
