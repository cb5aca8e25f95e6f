import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { selectIsLocked } from '@/store/lock/selectors';
import { useAppSelector } from './useStore';

/** Has a phone's screen reader say each new message, but never from beneath the lock. */
export function useAnnouncement(message: string | undefined): void {
  const isLocked = useAppSelector(selectIsLocked);
  useEffect(() => {
    if (message && !isLocked) AccessibilityInfo.announceForAccessibility(message);
  }, [message, isLocked]);
}
