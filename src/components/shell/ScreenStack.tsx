import { Stack, type NativeStackNavigationOptions } from 'expo-router';
import type { ReactElement } from 'react';
import { useIsMotionReduced } from '@/hooks/useIsMotionReduced';
import { ScreenGate } from './ScreenGate';

const animations: Record<string, NativeStackNavigationOptions['animation']> = {
  '(tabs)': 'fade',
  onboarding: 'fade',
  // A native modal would cover the lock and the dialogs, so this is a card that slides up.
  workout: 'slide_from_bottom',
};

/** It declares no screens: a list that differs from the router's own makes every navigator render twice at start-up. */
export function ScreenStack(): ReactElement {
  const isMotionReduced = useIsMotionReduced();
  return (
    <Stack
      screenOptions={({ route }) => ({
        headerShown: false,
        animation: isMotionReduced ? 'fade' : (animations[route.name] ?? 'default'),
      })}
      screenLayout={({ route, children }) => <ScreenGate name={route.name}>{children}</ScreenGate>}
    />
  );
}
