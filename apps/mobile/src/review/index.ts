export { QuoteCountdown } from './QuoteCountdown';
export { ResultScreen } from './ResultScreen';
export { ReviewButton } from './ReviewButton';
export { ReviewProvider } from './ReviewProvider';
export type { ActionResult, Remedy, ReviewRequest, ReviewRow } from './types';
export { useReview } from './useReview';
