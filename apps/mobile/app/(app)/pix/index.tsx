export { PixScreen as default } from '@/features/pix/PixScreen';
