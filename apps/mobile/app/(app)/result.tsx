export { ResultScreen as default } from '@/review';
