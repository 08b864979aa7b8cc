import { start, startUnconfigured } from './src/start';
import { firebaseOptions } from './src/frame/firebaseOptions';
import { connectFirebase } from './src/sync/firebase';

const options = firebaseOptions();

if (options) start({ firebase: connectFirebase({ options }) });
else startUnconfigured();
