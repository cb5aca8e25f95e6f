export { SetUpScreen as default } from '@/components/recovery/SetUpScreen';
