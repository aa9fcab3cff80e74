export { PasteScreen as default } from '@/features/pix/PasteScreen';
