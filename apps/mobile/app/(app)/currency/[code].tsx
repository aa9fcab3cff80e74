export { CurrencyScreen as default } from '@/features/home/CurrencyScreen';
