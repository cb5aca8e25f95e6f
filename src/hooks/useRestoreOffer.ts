import { useCallback, useEffect, useState } from 'react';
import type { ConfirmRestore } from '@/store/backup/restore';
import { startOverAt } from './navigation';
import { showToast } from './overlays';

export interface RestoreOffer {
  backup: Parameters<ConfirmRestore>[0];
  answer: (isConfirmed: boolean) => void;
}

/** `confirm` raises the offer for `RestoreDialog` to draw. Leaving the screen declines it. */
export function useRestoreOffer(): { offer: RestoreOffer | null; confirm: ConfirmRestore } {
  const [offer, setOffer] = useState<RestoreOffer | null>(null);
  useEffect(() => () => offer?.answer(false), [offer]);

  const confirm = useCallback<ConfirmRestore>(async (backup) => {
    const isConfirmed = await new Promise<boolean>((answer) => setOffer({ backup, answer }));
    setOffer(null);
    return isConfirmed;
  }, []);

  return { offer, confirm };
}

export function goHomeIfRestored(isRestored: boolean): void {
  if (!isRestored) return;
  startOverAt('/');
  showToast({ message: 'Backup restored.' });
}
