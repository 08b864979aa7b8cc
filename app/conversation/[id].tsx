export { ThreadScreen as default } from '../../src/thread/ThreadScreen';
