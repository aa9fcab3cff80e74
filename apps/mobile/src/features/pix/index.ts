export { usePixReview } from './usePixReview';
