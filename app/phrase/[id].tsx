export { PhraseScreen as default } from '../../src/library/EntryScreen';
