export { ProgressScreen as default } from '@/components/work/ProgressScreen';
