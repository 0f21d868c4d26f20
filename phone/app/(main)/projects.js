export { ProjectPickerScreen as default } from '@/components/projects/ProjectPickerScreen';
