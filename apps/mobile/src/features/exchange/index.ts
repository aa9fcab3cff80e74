export { useLiveQuote } from './queries';
export { QuoteSummary } from './QuoteSummary';
export { useExchangeReview } from './useExchangeReview';
