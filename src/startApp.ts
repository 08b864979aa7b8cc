import { keepDrafts } from './composer';
import { followInbox } from './inbox/followInbox';
import { runOutbox } from './outbox';
import { clearPhotosWhenDue } from './photos/clearPhotos';
import { whileSignedIn, type Services } from './sync';
import { startSync } from './sync/startSync';

/** Starts everything that runs outside the screens. */
export function startApp({ firebase }: Services): void {
  startSync(firebase);
  whileSignedIn(followInbox);
  whileSignedIn(runOutbox);
  whileSignedIn(keepDrafts);
  clearPhotosWhenDue();
}
