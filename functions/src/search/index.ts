export { searchMessages } from './searchMessages';
