export { EntryScreen as default } from '@/features/tabs/entries/EntryScreen';
