import type { ReactElement } from 'react';
import { useAppSelector } from '@/hooks/useStore';
import { hasTraining } from '@/training/profileRecovery';
import { OnboardingScreen } from '../onboarding/OnboardingScreen';
import { MissingProfileScreen } from './MissingProfileScreen';

/** For whoever has no profile. Onboarding starts a plan, so it must not meet one that is under way. */
export function SetUpScreen(): ReactElement {
  const isOnlyProfileMissing = useAppSelector(({ data }) => data.profile === null && hasTraining(data));
  return isOnlyProfileMissing ? <MissingProfileScreen /> : <OnboardingScreen />;
}
