import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import * as v from 'valibot';
import { Customer } from '../../domain/customer';
import { Id } from '../../domain/fields';
import { paths } from '../../domain/paths';
import { defineCopy, useLiveRecord, useSaved, useSession } from '../sync';
import { EmptyState, ErrorState, Loading, Screen } from '../ui';
import { CurrentOutcome } from './CurrentOutcome';
import { CustomerAdminCard } from './CustomerAdminCard';
import { CustomerFacts } from './CustomerFacts';
import { CustomerNoteCard } from './CustomerNoteCard';
import { EarlierConversations } from './EarlierConversations';
import { useText } from './i18n';

const savedCustomers = defineCopy('customer', 1, v.nullable(Customer));

interface Props {
  customerId: string;
  /** The thread that the agent has open. */
  conversationId?: string;
  header?: ReactNode;
}

/** A screen of its own on a phone, and the panel beside the thread in a wide window. */
export function CustomerDetails({ customerId, conversationId, header }: Props): ReactElement {
  const t = useText();
  const workspaceId = useSession((session) => session.workspaceId);
  const id = v.is(Id, customerId) ? customerId : null;
  const live = useLiveRecord(Customer, id && paths.customer(workspaceId, id));
  const { data: customer, error, retry } = useSaved(live, savedCustomers, id);

  function content(): ReactElement {
    if (!id || customer === null) {
      return <EmptyState icon={UsersIcon} title={t('gone')} message={t('goneHint')} />;
    }
    if (!customer) return error ? <ErrorState error={error} onRetry={retry} /> : <Loading />;
    return (
      <Fragment key={id}>
        <CustomerFacts customer={customer} />
        <CustomerNoteCard customer={customer} />
        {conversationId && <CurrentOutcome conversationId={conversationId} />}
        <EarlierConversations customerId={id} exceptId={conversationId} />
        <CustomerAdminCard customer={customer} />
      </Fragment>
    );
  }

  return (
    <Screen scroll header={header}>
      {content()}
    </Screen>
  );
}
