export { RoadmapScreen as default } from '@/components/roadmap/RoadmapScreen';
