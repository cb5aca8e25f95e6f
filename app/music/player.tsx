export { PlayerScreen as default } from '@/components/music/PlayerScreen';
