export { KeyScreen as default } from '@/features/pix/KeyScreen';
