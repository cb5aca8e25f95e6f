export { TrainingSoundScreen as default } from '@/components/music/TrainingSoundScreen';
