import { Stack } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useIsMotionReduced } from '@/hooks/useIsMotionReduced';
import { useAppSelector } from '@/hooks/useStore';
import { useWholeHistory } from '@/hooks/useWholeHistory';
import { selectHasProfile } from '@/store/selectors';
import { Spinner } from '../ui/Spinner';

/** These draw from recent data. Every other screen waits for the whole history. */
const EARLY_ROUTES = ['(tabs)', 'index', 'onboarding', 'workout'];

function AfterHistory({ children }: { children: ReactNode }): ReactNode {
  return useWholeHistory() ? children : <Spinner label="Loading your history" />;
}

export function waitForHistory({
  route,
  children,
}: {
  route: { name: string };
  children: ReactElement;
}): ReactElement {
  return EARLY_ROUTES.includes(route.name) ? children : <AfterHistory>{children}</AfterHistory>;
}

export function ScreenStack(): ReactElement {
  const hasProfile = useAppSelector(selectHasProfile);
  const isMotionReduced = useIsMotionReduced();
  return (
    <Stack
      screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
      screenLayout={waitForHistory}
    >
      <Stack.Protected guard={hasProfile} redirectTo="onboarding">
        <Stack.Screen name="(tabs)" />
        {/* A native modal would cover the lock and the dialogs, so this is a card that slides up. */}
        <Stack.Screen
          name="workout"
          options={{ animation: isMotionReduced ? 'fade' : 'slide_from_bottom' }}
        />
      </Stack.Protected>
      <Stack.Protected guard={!hasProfile} redirectTo="(tabs)">
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
    </Stack>
  );
}
