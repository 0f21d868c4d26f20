export { NotSavedScreen as default } from '@/components/sync/NotSavedScreen';
