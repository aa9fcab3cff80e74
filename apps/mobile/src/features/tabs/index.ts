export { useSettlementReview } from './settle/useSettlementReview';
export { useSplitReview } from './useSplitReview';
