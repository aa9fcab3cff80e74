export { PayHandleScreen as default } from '@/features/send/PayHandleScreen';
