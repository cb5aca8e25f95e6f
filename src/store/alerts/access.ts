import type { AppThunk } from '../types';
import { accessChecked } from './slice';

export const checkAlertAccess =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { alerts }) => {
    dispatch(accessChecked(await alerts.alertAccess()));
  };

/** Shows the system's prompt, or opens its settings where a prompt is no longer allowed. */
export const askForAlerts =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { alerts }) => {
    await alerts.requestAlertAccess();
    await dispatch(checkAlertAccess());
  };
