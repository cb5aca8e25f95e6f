import { Redirect } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useAppSelector } from '@/hooks/useStore';
import { useWholeHistory } from '@/hooks/useWholeHistory';
import { selectHasProfile } from '@/store/selectors';
import { Spinner } from '../ui/Spinner';

/** The others also serve someone with no profile yet, who may be restoring a backup. */
const NEED_PROFILE = ['(tabs)', 'workout'];
/** These draw from recent data. Every other screen waits for the whole history. */
const EARLY = ['(tabs)', 'index', 'onboarding', 'workout'];

function AfterHistory({ children }: { children: ReactNode }): ReactNode {
  return useWholeHistory() ? children : <Spinner label="Loading your history" />;
}

/** Shows a route once what it needs is there. */
export function ScreenGate({ name, children }: { name: string; children: ReactElement }): ReactElement {
  const hasProfile = useAppSelector(selectHasProfile);
  if (hasProfile && name === 'onboarding') return <Redirect href="/" />;
  if (!hasProfile && NEED_PROFILE.includes(name)) return <Redirect href="/onboarding" />;
  return EARLY.includes(name) ? children : <AfterHistory>{children}</AfterHistory>;
}
