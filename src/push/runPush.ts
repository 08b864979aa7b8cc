import { onArrival } from '../inbox/arrivals';
import type { Arrival } from '../inbox/changes';
import { unreadTotal, useInbox } from '../inbox/store';
import { openConversation } from '../navigation';
import { useDetails } from '../navigation/details';
import { stopAll, useConnection, type Stop } from '../sync';
import { haptics, toast } from '../ui';
import { keepBound } from './binding';
import { text } from './i18n';
import type { PushGateway } from './PushGateway';
import { checkPermission, usePush } from './store';
import { system } from './system';

/** Comes from the inbox and not from the push, so it works without a gateway or a permission. */
function showNotice({ conversation: { id, customerName }, kind }: Arrival): void {
  const isOpen = useDetails.getState().details.at(-1)?.id === id;
  if (isOpen || !useConnection.getState().foreground) return;
  haptics.success();
  toast(text(kind, { name: customerName }), {
    action: { label: text('open'), onPress: () => openConversation(id) },
  });
}

function keepBadge(): Stop {
  let shown: number | undefined;
  function show(count: number): void {
    // Some launchers have no badge.
    if (count !== shown) system.setBadge(count).catch(() => undefined);
    shown = count;
  }
  return stopAll(
    useInbox.subscribe((inbox) => inbox.mine && show(unreadTotal(inbox))),
    () => show(0),
  );
}

export function runPush(gateway: PushGateway | undefined): () => unknown {
  usePush.setState({ hasGateway: gateway !== undefined });
  void checkPermission({ ask: gateway !== undefined });

  const unbind = gateway && keepBound(gateway);
  const stopTaps = gateway?.onReceive(({ conversationId, tapped }) => {
    if (tapped) usePush.setState({ tappedId: conversationId });
  });
  const stopLocal = stopAll(
    keepBadge(),
    onArrival(showNotice),
    // The agent may be back from the system's settings.
    useConnection.subscribe((now, before) => {
      if (now.foreground && !before.foreground) void checkPermission({ ask: false });
    }),
  );

  return () => {
    stopLocal();
    stopTaps?.();
    return unbind?.();
  };
}
