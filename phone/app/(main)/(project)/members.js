export { MembersScreen as default } from '@/components/settings/MembersScreen';
