export { ContactScreen as default } from '@/components/people/ContactScreen';
