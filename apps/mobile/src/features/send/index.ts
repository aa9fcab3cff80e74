export { useSendReview } from './useSendReview';
