export { FailedSchedules } from './FailedSchedules';
export { useScheduleReview, type NewSchedule } from './useScheduleReview';
