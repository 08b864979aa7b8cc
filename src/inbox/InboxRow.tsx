import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { TrayIcon } from 'phosphor-react-native/src/icons/Tray';
import { memo, useRef, type ReactElement } from 'react';
import type { Conversation } from '../../domain/conversation';
import { useCommonText } from '../i18n';
import { openConversation } from '../navigation';
import { useConnection } from '../sync';
import { Button, useWide } from '../ui';
import { usePendingAction } from './actions';
import { ConversationRow } from './ConversationRow';
import { useText } from './i18n';
import { acceptFromRow, closeFromRow } from './rowActions';
import { SwipeToAct } from './SwipeToAct';

interface Props {
  conversation: Conversation;
}

export const InboxRow = memo(function InboxRow({ conversation }: Props): ReactElement {
  const t = useText();
  const common = useCommonText();
  const wide = useWide();
  const online = useConnection((connection) => connection.online);
  const pending = usePendingAction(conversation.id) !== undefined;
  // A mouse drag also ends in a click, and the list may hand this row to another customer mid-drag.
  const dragged = useRef<Conversation>(null);

  const waiting = conversation.state === 'waiting';
  const act = waiting ? acceptFromRow : closeFromRow;
  const label = waiting ? t('accept') : common('close');

  const row = (
    <ConversationRow
      conversation={conversation}
      pending={pending && !waiting}
      accessibilityActions={[{ name: 'act', label }]}
      onAccessibilityAction={() => act(conversation)}
      onPress={() => dragged.current ?? openConversation(conversation.id)}
      action={
        waiting && (
          <Button
            small
            label={label}
            accessibilityLabel={t('acceptNamed', { name: conversation.customerName })}
            pending={pending}
            disabled={!online}
            onPress={() => act(conversation)}
          />
        )
      }
    />
  );
  if (wide) return row;

  return (
    <SwipeToAct
      label={label}
      icon={waiting ? TrayIcon : CheckIcon}
      color={waiting ? 'accent' : 'good'}
      enabled={online && !pending}
      onDragStart={() => (dragged.current = conversation)}
      onReset={() => (dragged.current = null)}
      onAct={() => dragged.current === conversation && act(conversation)}
    >
      {row}
    </SwipeToAct>
  );
});
