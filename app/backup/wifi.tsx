export { WifiScreen as default } from '@/components/backup/WifiScreen';
