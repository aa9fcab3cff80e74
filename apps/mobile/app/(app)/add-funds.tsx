export { AddFundsScreen as default } from '@/features/funding/CardPaymentScreen';
