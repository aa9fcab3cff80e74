export { useHome } from './queries';
