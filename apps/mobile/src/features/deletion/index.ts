export { useDeletion } from './queries';
