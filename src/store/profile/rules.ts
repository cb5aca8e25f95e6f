import { onboard } from '@/training/onboarding';
import type { Profile } from '@/types/profile';
import { defineRules } from '../defineRules';

export const profileRules = defineRules('profile', {
  onboarded: onboard,
  profileChanged: ({ profile }, change: Partial<Pick<Profile, 'weightKg' | 'units'>>) => ({
    profile: profile && { ...profile, ...change },
  }),
});

export const { onboarded, profileChanged } = profileRules.actions;
