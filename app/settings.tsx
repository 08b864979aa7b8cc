export { SettingsScreen as default } from '../src/workspace/SettingsScreen';
