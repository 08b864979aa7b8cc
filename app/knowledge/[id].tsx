export { KnowledgeScreen as default } from '../../src/library/EntryScreen';
