import type { ReactElement } from 'react';
import { isReopenable, mayManage, type Conversation } from '../../domain/conversation';
import { Customer } from '../../domain/customer';
import { paths } from '../../domain/paths';
import { dateTime } from '../i18n';
import { dismissOwed, reopen, usePendingAction } from '../inbox/actions';
import { useConnection, useLiveRecord, useServerNow, useSession } from '../sync';
import { Button } from '../ui';
import { ActionBar, fillsBar } from './ActionBar';
import { useText } from './i18n';

export function ClosedBar({ conversation }: { conversation: Conversation }): ReactElement {
  const { id, workspaceId, customerId, closedAt, lastMessageAt, owedReply } = conversation;
  const t = useText();
  const online = useConnection((connection) => connection.online);
  const pending = usePendingAction(id);
  const mayDismiss = useSession(({ agent }) => owedReply && mayManage(conversation, agent));

  const inTime = isReopenable(conversation, useServerNow());
  const customer = useLiveRecord(Customer, inTime ? paths.customer(workspaceId, customerId) : null);
  const mayReopen = inTime && (customer.data?.latestConversationId ?? id) === id;

  return (
    <ActionBar
      message={t('closedAt', { time: dateTime(closedAt ?? lastMessageAt) })}
      warning={owedReply ? t('owed') : undefined}
    >
      {(mayDismiss || mayReopen) && (
        <>
          {mayDismiss && (
            <Button
              kind="secondary"
              label={t('dismissOwed')}
              disabled={!online}
              pending={pending === 'dismissOwed'}
              onPress={() => dismissOwed(conversation)}
              style={fillsBar}
            />
          )}
          {mayReopen && (
            <Button
              label={t('reopen')}
              disabled={!online}
              pending={pending === 'reopen'}
              onPress={() => reopen(conversation)}
              style={fillsBar}
            />
          )}
        </>
      )}
    </ActionBar>
  );
}
