export { NewTaskScreen as default } from '@/components/tasks/NewTaskScreen';
