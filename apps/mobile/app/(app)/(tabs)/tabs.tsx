export { TabsScreen as default } from '@/features/tabs/TabsScreen';
