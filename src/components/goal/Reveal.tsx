import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Easing } from 'react-native';
import { useIsMotionReduced } from '@/hooks/useIsMotionReduced';

const RISE_MS = 700;

/** Slides a milestone's figure up into place, unless motion is reduced. */
export function Reveal({ children }: { children: ReactNode }): ReactElement {
  const isMotionReduced = useIsMotionReduced();
  const [rise] = useState(() => new Animated.Value(16));
  useEffect(() => {
    const duration = isMotionReduced ? 0 : RISE_MS;
    const motion = Animated.timing(rise, {
      toValue: 0,
      duration,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: false,
    });
    motion.start();
    return () => motion.stop();
  }, [rise, isMotionReduced]);
  return <Animated.View style={{ transform: [{ translateY: rise }] }}>{children}</Animated.View>;
}
