import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Easing } from 'react-native';
import { useCalmMotion } from '@/hooks/useCalmMotion';

const RISE_MS = 700;

/** Lets a moment's figure rise gently into place, unless motion is reduced. */
export function Reveal({ children }: { children: ReactNode }): ReactElement {
  const isCalm = useCalmMotion();
  const [rise] = useState(() => new Animated.Value(16));
  useEffect(() => {
    const duration = isCalm ? 0 : RISE_MS;
    const motion = Animated.timing(rise, {
      toValue: 0,
      duration,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: false,
    });
    motion.start();
    return () => motion.stop();
  }, [rise, isCalm]);
  return <Animated.View style={{ transform: [{ translateY: rise }] }}>{children}</Animated.View>;
}
