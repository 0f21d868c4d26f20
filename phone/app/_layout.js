import '@/start';

export { AppRoot as default } from '@/components/layout/AppRoot';
export { CrashScreen as ErrorBoundary } from '@/components/layout/CrashScreen';
