export { TagsScreen as default } from '../src/tags/TagsScreen';
