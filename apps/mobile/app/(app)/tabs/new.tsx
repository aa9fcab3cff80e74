export { NewTabScreen as default } from '@/features/tabs/NewTabScreen';
