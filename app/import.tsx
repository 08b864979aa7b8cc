export { ImportScreen as default } from '../src/library/ImportScreen';
