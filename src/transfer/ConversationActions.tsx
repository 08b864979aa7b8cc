import { ArrowsLeftRightIcon } from 'phosphor-react-native/src/icons/ArrowsLeftRight';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { useState, type ReactElement } from 'react';
import { mayManage, type Conversation } from '../../domain/conversation';
import { useCommonText } from '../i18n';
import { close, usePendingAction } from '../inbox/actions';
import { useInbox } from '../inbox/store';
import { showCustomer, useShortcut } from '../navigation';
import { useConnection, useSession } from '../sync';
import { IconButton } from '../ui';
import { useText } from './i18n';
import { leaveThread } from './leaveThread';
import { TransferSheet } from './TransferSheet';

interface Props {
  conversation: Conversation;
  /** The last customer message on screen. Close is refused if there is a newer one. */
  lastSeenMessageId?: string;
}

function ManageButtons({ conversation, lastSeenMessageId }: Props): ReactElement {
  const t = useText();
  const common = useCommonText();
  const online = useConnection((connection) => connection.online);
  const pending = usePendingAction(conversation.id);
  const [transferring, setTransferring] = useState(false);
  const ready = online && !pending;

  async function closeAndNext(): Promise<void> {
    if (!(await close(conversation, lastSeenMessageId))) return;
    const next = useInbox.getState().mine?.find(({ id }) => id !== conversation.id);
    leaveThread(conversation.id, next?.id);
  }

  useShortcut('transfer', () => setTransferring(true), ready);
  useShortcut('closeAndNext', closeAndNext, ready);

  return (
    <>
      <IconButton
        icon={ArrowsLeftRightIcon}
        label={t('transfer')}
        pending={pending === 'transfer'}
        disabled={!ready}
        onPress={() => setTransferring(true)}
      />
      <IconButton
        icon={CheckIcon}
        label={common('close')}
        pending={pending === 'close'}
        disabled={!ready}
        onPress={() => close(conversation, lastSeenMessageId)}
      />
      <TransferSheet
        conversation={conversation}
        open={transferring}
        onClose={() => setTransferring(false)}
      />
    </>
  );
}

/** The buttons in a thread's header. */
export function ConversationActions(props: Props): ReactElement {
  const t = useText();
  const { conversation } = props;
  const manages = useSession(({ agent }) => mayManage(conversation, agent));

  return (
    <>
      {manages && conversation.state !== 'closed' && (
        <ManageButtons key={conversation.id} {...props} />
      )}
      <IconButton
        icon={InfoIcon}
        label={t('customerInfo')}
        onPress={() => showCustomer(conversation.customerId)}
      />
    </>
  );
}
