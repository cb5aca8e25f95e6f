export { DropboxScreen as default } from '@/components/backup/DropboxScreen';
