export { ConversationTags } from './ConversationTags';
export { TagChips } from './TagChips';
export { TagFilter } from './TagFilter';
