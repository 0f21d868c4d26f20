export { ProjectScreen as default } from '@/components/settings/ProjectScreen';
