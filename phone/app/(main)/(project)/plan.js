export { PlanScreen as default } from '@/components/plan/PlanScreen';
