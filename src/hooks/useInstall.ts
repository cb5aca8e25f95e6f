import { useEffect } from 'react';
import { keepAvailableOffline, keepDataStored } from '@/services/install';
import { selectHasProfile } from '@/store/selectors';
import { showToast } from './overlays';
import { useAppSelector } from './useStore';

export function useInstall(): void {
  const hasProfile = useAppSelector(selectHasProfile);

  useEffect(() => {
    keepAvailableOffline((run) =>
      showToast({ message: 'A new version is ready.', action: { label: 'Reload', run } }),
    );
  }, []);

  // Some browsers prompt, so the app asks only once there is something to keep.
  useEffect(() => {
    if (hasProfile) keepDataStored();
  }, [hasProfile]);
}
