export { WorkScreen as default } from '@/components/work/WorkScreen';
