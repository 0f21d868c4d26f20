import '@/start';

export { AppRoot as default } from '@/components/layout/AppRoot';
