export { LiveScreen as default } from '../src/team/LiveScreen';
