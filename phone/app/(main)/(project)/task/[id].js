export { TaskScreen as default } from '@/components/tasks/TaskScreen';
