export { WithdrawScreen as default } from '@/features/funding/CardPaymentScreen';
