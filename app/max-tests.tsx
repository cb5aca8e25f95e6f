export { MaxTestsScreen as default } from '@/components/history/MaxTestsScreen';
