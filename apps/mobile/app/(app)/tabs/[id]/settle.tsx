export { SettleScreen as default } from '@/features/tabs/settle/SettleScreen';
