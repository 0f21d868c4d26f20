export { SignedInGate as default } from '@/components/layout/SignedInGate';
