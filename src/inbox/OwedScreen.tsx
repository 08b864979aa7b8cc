import type { ListRenderItem } from '@shopify/flash-list';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import type { ReactElement } from 'react';
import type { Conversation } from '../../domain/conversation';
import { useAgentName, useConnection, useSession } from '../sync';
import { OfflineStrip } from '../sync/OfflineStrip';
import { Button, EmptyState, Header, Loading, Screen, Strip, Chip } from '../ui';
import { dismissOwed, usePendingAction } from './actions';
import { ConversationList } from './ConversationList';
import { ConversationRow } from './ConversationRow';
import { useText } from './i18n';
import { useInbox } from './store';

function OwedRow({ conversation }: { conversation: Conversation }): ReactElement {
  const t = useText();
  const online = useConnection((connection) => connection.online);
  const pending = usePendingAction(conversation.id) === 'dismissOwed';
  const mine = useSession(({ agentId }) => agentId === conversation.agentId);
  const colleague = useAgentName(mine ? null : conversation.agentId);

  return (
    <ConversationRow
      conversation={conversation}
      chip={colleague ? <Chip label={colleague} /> : null}
      action={
        <Button
          small
          kind="secondary"
          label={t('owed.dismiss')}
          accessibilityLabel={t('owed.dismissNamed', { name: conversation.customerName })}
          pending={pending}
          disabled={!online}
          onPress={() => dismissOwed(conversation)}
        />
      }
    />
  );
}

const renderRow: ListRenderItem<Conversation> = ({ item }) => <OwedRow conversation={item} />;

export function OwedScreen(): ReactElement {
  const t = useText();
  const owed = useInbox((inbox) => inbox.owed);
  const empty = <EmptyState icon={CheckIcon} title={t('owed.none')} message={t('owed.noneHint')} />;

  return (
    <Screen header={<Header title={t('owed.title')} />}>
      <OfflineStrip />
      {Boolean(owed?.length) && <Strip message={t('owed.explanation')} />}
      <ConversationList
        data={owed ?? []}
        renderItem={renderRow}
        ListEmptyComponent={owed ? empty : <Loading />}
      />
    </Screen>
  );
}
