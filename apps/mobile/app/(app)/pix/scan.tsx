export { ScanScreen as default } from '@/features/pix/ScanScreen';
