export { TrackOrderScreen as default } from '@/components/music/TrackOrderScreen';
