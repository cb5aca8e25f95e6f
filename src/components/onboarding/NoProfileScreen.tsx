import type { ReactElement } from 'react';
import { useAppSelector } from '@/hooks/useStore';
import { hasTraining } from '@/training/profileRecovery';
import { OnboardingScreen } from './OnboardingScreen';
import { MissingProfileScreen } from './MissingProfileScreen';

/** Onboarding starts a new plan, so a trainee who has lost only the profile is asked for that alone. */
export function NoProfileScreen(): ReactElement {
  const isOnlyProfileMissing = useAppSelector(({ data }) => data.profile === null && hasTraining(data));
  return isOnlyProfileMissing ? <MissingProfileScreen /> : <OnboardingScreen />;
}
