export { ActivityScreen as default } from '@/components/activity/ActivityScreen';
