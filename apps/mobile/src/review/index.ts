export { QuoteCountdown } from './QuoteCountdown';
export { ResultScreen } from './ResultScreen';
export { ReviewProvider } from './ReviewProvider';
export type { ActionResult, Remedy, ReviewRequest, ReviewRow } from './types';
export { useReview } from './useReview';
