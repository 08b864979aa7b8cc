import type { ReactElement } from 'react';
import { closedQuery } from '../history/filters';
import { Outcome } from '../history/Outcome';
import { useClosedConversations } from '../history/useClosedConversations';
import { errorText, shortDate, useCommonText } from '../i18n';
import { openConversation } from '../navigation';
import { useServerNow, useSession } from '../sync';
import { Card, Row } from '../ui';
import { useText } from './i18n';

const PAGE_SIZE = 10;

interface Props {
  customerId: string;
  exceptId?: string;
}

export function EarlierConversations({ customerId, exceptId }: Props): ReactElement {
  const t = useText();
  const common = useCommonText();
  const now = useServerNow();
  const workspaceId = useSession((session) => session.workspaceId);
  const spec = closedQuery(workspaceId, [['customerId', '==', customerId]], PAGE_SIZE);
  const { rows, loadOlder, loadingOlder } = useClosedConversations(spec, customerId);
  const earlier = rows.data?.filter(({ id }) => id !== exceptId);

  return (
    <Card title={t('earlier')}>
      {rows.status === 'loading' && <Row title={common('loading')} tone="neutral" pending />}
      {rows.error && (
        <Row
          title={common('retry')}
          tone="accent"
          subtitle={errorText(rows.error)}
          onPress={rows.retry}
        />
      )}
      {earlier?.length === 0 && <Row title={t('noEarlier')} tone="neutral" />}
      {earlier?.map((conversation) => (
        <Row
          key={conversation.id}
          title={conversation.subject || common('photo')}
          subtitle={<Outcome conversation={conversation} />}
          value={shortDate(conversation.createdAt, now)}
          chevron={false}
          onPress={() => openConversation(conversation.id)}
        />
      ))}
      {loadOlder && (
        <Row title={t('more')} tone="accent" pending={loadingOlder} onPress={loadOlder} />
      )}
    </Card>
  );
}
