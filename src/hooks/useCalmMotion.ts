import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** True when the system asks for reduced motion. */
export function useCalmMotion(): boolean {
  const [isCalm, setIsCalm] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsCalm);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsCalm);
    return () => subscription?.remove();
  }, []);
  return isCalm;
}
