import NetInfo from '@react-native-community/netinfo';
import {
  disableNetwork,
  doc,
  enableNetwork,
  getDocFromServer,
  type FirestoreError,
} from 'firebase/firestore';
import { AppState } from 'react-native';
import { paths } from '../../domain/paths';
import { noteConnection, onReconnect, reconnect, useConnection } from './connection';
import { onServerAnswer, reviveListeners } from './listen';
import { firebase } from './services';
import { watchService } from './serviceWatch';
import type { Session } from './session';
import { stopAll, type Stop } from './signal';

export function watchDevice(): void {
  // NetInfo's own probe would call a third party, and says nothing about our service.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => {
    noteConnection({ hasNetwork: isConnected !== false });
  });

  noteConnection({ foreground: AppState.currentState !== 'background' });
  AppState.addEventListener('change', (state) => {
    noteConnection({ foreground: state === 'active' });
  });
}

export function watchConnection({ workspaceId }: Session): Stop {
  const { db } = firebase();
  // Readable but never written or listened to, so every read of it reaches the server.
  const probeRef = doc(db, paths.customer(workspaceId, 'connection-probe'));

  const watch = watchService({
    probe: () =>
      getDocFromServer(probeRef).catch((error: FirestoreError) => {
        if (error.code !== 'permission-denied') throw error;
      }),
    restart: () => disableNetwork(db).then(() => enableNetwork(db)),
    watched: () => useConnection.getState().foreground,
    report: (answering) =>
      noteConnection(answering ? { silent: false, answered: true } : { silent: true }),
  });

  return stopAll(
    watch.stop,
    onServerAnswer(watch.heard),
    onReconnect(watch.reconnect),
    onReconnect(reviveListeners),
    useConnection.subscribe((now, before) => {
      const networkIsBack = now.hasNetwork && !before.hasNetwork;
      if (networkIsBack || (now.foreground && !before.foreground)) reconnect();
    }),
    () => noteConnection({ silent: false }),
  );
}
