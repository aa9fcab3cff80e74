export { SavingsWithdrawalScreen as default } from '@/features/savings/SavingsWithdrawalScreen';
