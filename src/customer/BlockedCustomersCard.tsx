import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Customer } from '../../domain/customer';
import { paths } from '../../domain/paths';
import { useLiveQuery, useSession } from '../sync';
import { Avatar, Card, Row } from '../ui';
import { useText } from './careTexts';

/** A blocked customer starts no conversation, so this is the way back to them. */
export function BlockedCustomersCard(): ReactElement | null {
  const t = useText();
  const path = useSession(({ workspaceId }) => paths.customers(workspaceId));
  const blocked = useLiveQuery(Customer, { path, where: [['blocked', '==', true]] }).data;
  if (!blocked?.length) return null;

  return (
    <Card title={t('blockedCustomers')}>
      {blocked.map(({ id, displayName, avatarUrl, channel }) => (
        <Row
          key={id}
          title={displayName}
          leading={<Avatar seed={id} uri={avatarUrl} channel={channel} size={36} />}
          onPress={() => router.navigate(`/customer/${id}`)}
        />
      ))}
    </Card>
  );
}
