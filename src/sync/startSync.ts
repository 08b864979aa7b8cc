import { resumeSession } from './account';
import { useConnection } from './connection';
import { followErasures } from './erasures';
import { whileSignedIn } from './jobs';
import { keepPresence } from './presence';
import { flushCopies } from './savedCopy';
import { provideFirebase, type FirebaseServices } from './services';
import { watchConnection, watchDevice } from './watchConnection';

export function startSync(services: FirebaseServices): void {
  provideFirebase(services);
  watchDevice();
  // The system may end an app in the background without warning.
  useConnection.subscribe(({ foreground, online }) => {
    if (!foreground || !online) void flushCopies();
  });

  whileSignedIn(watchConnection);
  whileSignedIn(keepPresence);
  whileSignedIn(followErasures);
  void resumeSession();
}
