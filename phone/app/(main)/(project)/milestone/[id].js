export { MilestoneScreen as default } from '@/components/roadmap/MilestoneScreen';
