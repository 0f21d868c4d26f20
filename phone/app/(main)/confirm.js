export { ConfirmScreen as default } from '@/components/auth/ConfirmScreen';
