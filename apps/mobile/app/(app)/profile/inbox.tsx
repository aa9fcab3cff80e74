export { InboxScreen as default } from '@/features/profile/InboxScreen';
