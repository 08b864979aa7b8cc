export { tagConversation } from './tagConversation';
export { deleteTag, saveTag } from './tagList';
