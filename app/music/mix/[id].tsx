export { MixScreen as default } from '@/components/music/MixScreen';
