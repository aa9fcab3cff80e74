export { SavingsDepositScreen as default } from '@/features/savings/SavingsDepositScreen';
