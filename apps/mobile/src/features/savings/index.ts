export { SavingsCard } from './SavingsCard';
export { useSavingsReview, type SavingsMove } from './useSavingsReview';
