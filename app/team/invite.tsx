export { InviteScreen as default } from '../../src/team/InviteScreen';
