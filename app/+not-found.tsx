export { NotFoundScreen as default } from '../src/frame/NotFoundScreen';
