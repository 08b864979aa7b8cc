import './environment';
import { startEmulators } from '../../dev/stack/emulators';

export default function setup() {
  return startEmulators({ name: 'rules', only: ['firestore'] });
}
