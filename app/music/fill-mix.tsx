export { FillMixScreen as default } from '@/components/music/FillMixScreen';
