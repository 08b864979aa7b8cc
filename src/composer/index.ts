export { keepDrafts, useDraft } from './drafts';
