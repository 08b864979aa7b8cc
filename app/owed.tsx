export { OwedScreen as default } from '../src/inbox/OwedScreen';
