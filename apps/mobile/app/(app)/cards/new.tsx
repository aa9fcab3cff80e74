export { NewCardScreen as default } from '@/features/funding/NewCardScreen';
