export { InviteScreen as default } from '@/components/auth/InviteScreen';
