export { useRequestReview } from './useRequestReview';
