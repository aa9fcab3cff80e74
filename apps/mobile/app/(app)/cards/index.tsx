export { CardsScreen as default } from '@/features/funding/CardsScreen';
