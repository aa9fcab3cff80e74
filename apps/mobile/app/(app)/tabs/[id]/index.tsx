export { TabScreen as default } from '@/features/tabs/TabScreen';
