export { SetupScreen as default } from '@/components/ladder/SetupScreen';
