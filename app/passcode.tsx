export { PasscodeScreen as default } from '@/components/lock/PasscodeScreen';
