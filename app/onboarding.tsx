export { NoProfileScreen as default } from '@/components/onboarding/NoProfileScreen';
