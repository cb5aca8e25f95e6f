export { MixesScreen as default } from '@/components/music/MixesScreen';
