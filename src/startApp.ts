import { keepDrafts } from './composer';
import { followInbox } from './inbox/followInbox';
import { followLibrary } from './library/store';
import { runOutbox } from './outbox';
import { clearPhotosWhenDue } from './photos/clearPhotos';
import { runPush } from './push/runPush';
import { onSignOut, whileSignedIn, type Services } from './sync';
import { startSync } from './sync/startSync';
import { keepThreads } from './thread/keepThreads';
import { discardSavedFiles } from './ui/saveFile';

/** Starts everything that runs outside the screens. */
export function startApp({ firebase, push }: Services): void {
  startSync(firebase);
  whileSignedIn(followInbox);
  whileSignedIn(() => runPush(push));
  whileSignedIn(runOutbox);
  whileSignedIn(keepThreads);
  whileSignedIn(keepDrafts);
  whileSignedIn(followLibrary);
  onSignOut('copy', discardSavedFiles);
  clearPhotosWhenDue();
}
