export { ReceiptScreen as default } from '@/features/pix/ReceiptScreen';
