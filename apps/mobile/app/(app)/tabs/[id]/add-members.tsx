export { AddMembersScreen as default } from '@/features/tabs/members/AddMembersScreen';
