import type { ReactElement } from 'react';
import { mayManage } from '../../domain/conversation';
import type { Customer } from '../../domain/customer';
import { CustomerNote, updateCustomer } from '../../domain/customerCare';
import { LIMITS } from '../../domain/limits';
import { DisplayName } from '../../domain/team';
import { useConversation } from '../inbox/useConversation';
import { call, useConnection, useSession } from '../sync';
import { Card, Text } from '../ui';
import { SavingField } from '../ui/SavingField';
import { useText } from './careTexts';

export function CustomerNoteCard({ customer }: { customer: Customer }): ReactElement | null {
  const t = useText();
  const latest = useConversation(customer.latestConversationId).data;
  const mayEdit = useSession(({ agent }) => mayManage(latest ?? { agentId: null }, agent));
  const online = useConnection((connection) => connection.online);
  const customerId = customer.id;

  if (!mayEdit) {
    return customer.note === null ? null : (
      <Card title={t('note')} padded>
        <Text selectable>{customer.note}</Text>
      </Card>
    );
  }

  // The key saves a half-typed note to its own customer when the panel moves to the next.
  return (
    <Card key={customerId} padded>
      <SavingField
        label={t('name')}
        value={customer.displayName}
        schema={DisplayName}
        requirement={t('nameNeeded', { limit: LIMITS.displayName })}
        limit={LIMITS.displayName}
        autoComplete="off"
        readOnly={!online}
        onSave={(displayName) => call(updateCustomer, { customerId, displayName })}
      />
      <SavingField
        multiline
        label={t('note')}
        placeholder={t('noteHint')}
        value={customer.note ?? ''}
        schema={CustomerNote}
        requirement={t('noteTooLong', { limit: LIMITS.customerNote })}
        limit={LIMITS.customerNote}
        readOnly={!online}
        onSave={(note) => call(updateCustomer, { customerId, note })}
      />
    </Card>
  );
}
