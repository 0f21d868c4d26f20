export { ScanScreen as default } from '@/components/people/ScanScreen';
