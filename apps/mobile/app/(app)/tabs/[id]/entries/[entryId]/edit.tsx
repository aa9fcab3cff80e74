export { EditExpenseScreen as default } from '@/features/tabs/expenseForm/EditExpenseScreen';
