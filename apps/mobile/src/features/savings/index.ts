export { SavingsCard } from './SavingsCard';
export { useSavingsReview } from './useSavingsReview';
