export { DeletedScreen as default } from '@/components/sync/DeletedScreen';
