export { MagicLinkScreen as default } from '@/components/auth/MagicLinkScreen';
