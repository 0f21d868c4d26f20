export { FollowUpLink as default } from '@/components/people/FollowUpLink';
