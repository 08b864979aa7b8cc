export { MemberScreen as default } from '../../src/team/MemberScreen';
