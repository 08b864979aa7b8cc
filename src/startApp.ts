import { keepDrafts } from './composer';
import { followInbox } from './inbox/followInbox';
import { runOutbox } from './outbox';
import { clearPhotosWhenDue } from './photos/clearPhotos';
import { runPush } from './push/runPush';
import { whileSignedIn, type Services } from './sync';
import { startSync } from './sync/startSync';

/** Starts everything that runs outside the screens. */
export function startApp({ firebase, push }: Services): void {
  startSync(firebase);
  whileSignedIn(followInbox);
  whileSignedIn(() => runPush(push));
  whileSignedIn(runOutbox);
  whileSignedIn(keepDrafts);
  clearPhotosWhenDue();
}
