export { TeamScreen as default } from '../../src/team/TeamScreen';
