export { PaymentScreen as default } from '@/features/pix/PaymentScreen';
