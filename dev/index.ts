import { start } from '../src/start';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { Platform } from 'react-native';
import { connectFirebase } from '../src/sync/firebase';
import { isWide } from '../src/ui/layout';
import { addressesAt, BASE_PORTS, PROJECT_ID } from './addresses';
import { localPushGateway } from './push/gateway';
import { servedFrom } from './servedFrom';

// The emulators run beside whatever served the app, so no address is built into the bundle.
const { hostname, port } = new URL(`http://${servedFrom}`);
const stack = addressesAt(hostname, Number(port) - BASE_PORTS.app);

const firebase = connectFirebase({
  options: { projectId: PROJECT_ID, apiKey: 'local' },
  functionsUrl: stack.functionsUrl,
});
connectAuthEmulator(firebase.auth, stack.authUrl, { disableWarnings: true });
connectFirestoreEmulator(firebase.db, stack.host, stack.port('firestore'));

// A narrow browser window stands for a phone. A desktop has no push service.
const isDesktop = Platform.OS === 'web' && isWide();
start({ firebase, push: isDesktop ? undefined : localPushGateway(`${stack.playgroundUrl}/push`) });
