import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import type { WifiStatus } from '@/services/wifi/types';
import { shareOverWifi } from '@/store/backup/wifi';
import { goHomeIfRestored, useRestoreOffer, type RestoreOffer } from './useRestoreOffer';
import { useAppDispatch, useAppSelector } from './useStore';

/** Serves for as long as the screen is in front. */
export function useWifiBackup(): {
  status: WifiStatus | null;
  offer: RestoreOffer | null;
  restart: () => void;
} {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const status = useAppSelector(({ backup }) => backup.wifi);
  const { offer, confirm } = useRestoreOffer();
  const [starts, setStarts] = useState(0);

  useEffect(
    () => (isFocused ? dispatch(shareOverWifi(confirm, goHomeIfRestored)) : undefined),
    [dispatch, confirm, isFocused, starts],
  );

  useEffect(() => {
    if (status?.phase !== 'serving') offer?.answer(false);
  }, [status, offer]);

  return { status, offer, restart: () => setStarts(starts + 1) };
}
