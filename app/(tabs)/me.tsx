export { MeScreen as default } from '../../src/me/MeScreen';
