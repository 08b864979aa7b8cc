export { PasswordScreen as default } from '../src/team/PasswordScreen';
