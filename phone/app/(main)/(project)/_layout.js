export { ProjectGate as default } from '@/components/layout/ProjectGate';
