export { KnowledgePicker, PhrasePicker } from './EntryPicker';
export { SavePhraseSheet } from './SavePhraseSheet';
export { ShortcutCompletions } from './ShortcutCompletions';
export { Suggestions } from './Suggestions';
export { useShortcutCompletion } from './useShortcutCompletion';
