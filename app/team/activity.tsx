export { ActivityScreen as default } from '../../src/team/ActivityScreen';
