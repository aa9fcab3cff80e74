export { MyCodeScreen as default } from '@/features/contacts/MyCodeScreen';
