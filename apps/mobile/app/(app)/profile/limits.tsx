export { LimitsScreen as default } from '@/features/profile/LimitsScreen';
