export { AddExpenseScreen as default } from '@/features/tabs/expenseForm/AddExpenseScreen';
