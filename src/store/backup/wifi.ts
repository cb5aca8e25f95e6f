import { addListener } from '@reduxjs/toolkit';
import type { Services } from '@/services';
import { selectIsLocked } from '../lock/selectors';
import type { AppDispatch, AppThunk, RootState } from '../types';
import { restoreFrom, type ConfirmRestore } from './restore';
import { makeBackup } from './save';
import { wifiChanged } from './slice';

const isUnattended = (state: RootState): boolean => !state.app.isVisible || selectIsLocked(state);

/** Android's permission prompt hides the app while it is starting, and that must not stop it. */
const mustStop = (state: RootState): boolean =>
  (state.backup.wifi?.phase === 'serving' || state.backup.wifi?.phase === 'noWifi') && isUnattended(state);

/** Returns the function that ends it. `confirm` must resolve to false once the phase is not "serving". */
export const shareOverWifi =
  (confirm: ConfirmRestore, onUploadEnded: (isRestored: boolean) => void): AppThunk<() => void> =>
  (dispatch, getState, { wifi }) => {
    dispatch(wifiChanged({ phase: 'starting' }));
    const confirmWhileServing: ConfirmRestore = async (backup) =>
      getState().backup.wifi?.phase === 'serving' && confirm(backup);

    const stopServer = wifi.serveOnWifi(
      {
        download: () => dispatch(makeBackup()),
        async upload(bytes) {
          const isRestored = await dispatch(restoreFrom(bytes, confirmWhileServing));
          onUploadEnded(isRestored);
          return isRestored;
        },
      },
      (status) => dispatch(wifiChanged(status)),
    );

    // The listener middleware answers this action with the function that removes the listener.
    const stopListening = dispatch(
      addListener.withTypes<RootState, AppDispatch, Services>()({
        predicate: (_action, state) => mustStop(state),
        effect: () => {
          stopServer();
          dispatch(
            wifiChanged({
              phase: 'stopped',
              reason: 'Sharing stopped when the phone was locked or the app was left.',
            }),
          );
        },
      }),
    ) as unknown as () => void;

    return () => {
      stopListening();
      stopServer();
      dispatch(wifiChanged(null));
    };
  };

export const canShareOverWifi =
  (): AppThunk<boolean> =>
  (_dispatch, _getState, { wifi }) =>
    wifi.canServe;
