export { FailedSchedules } from './FailedSchedules';
export { useScheduleReview } from './useScheduleReview';
