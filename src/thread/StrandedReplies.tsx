import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactElement } from 'react';
import { useInbox } from '../inbox/store';
import { openConversation } from '../navigation';
import { useOutbox } from '../outbox';
import { isPending } from '../outbox/item';
import { Strip } from '../ui';
import { useText } from './i18n';

/** Flags the failed replies whose conversation has left Mine, and so has no row to do it. */
export function StrandedReplies(): ReactElement | null {
  const t = useText();
  const mine = useInbox((inbox) => inbox.mine);
  const stranded = useOutbox().items.filter(
    (item) => !isPending(item) && mine?.every(({ id }) => id !== item.conversationId),
  );
  const [oldest] = stranded;
  if (!oldest) return null;

  return (
    <Strip
      tone="bad"
      icon={WarningCircleIcon}
      message={t('unsent.stranded', { count: stranded.length })}
      onPress={() => openConversation(oldest.conversationId)}
    />
  );
}
