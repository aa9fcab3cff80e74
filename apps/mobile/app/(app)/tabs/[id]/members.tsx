export { MembersScreen as default } from '@/features/tabs/members/MembersScreen';
