export { TermsScreen as default } from '@/features/savings/TermsScreen';
