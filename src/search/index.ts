export { openMessageSearch, SearchMessagesRow } from './SearchMessagesRow';
