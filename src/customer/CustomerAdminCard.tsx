import type { ReactElement } from 'react';
import type { Customer } from '../../domain/customer';
import { blockCustomer, CUSTOMER_DATA_SECONDS, eraseCustomer } from '../../domain/customerCare';
import { closeDetail } from '../navigation';
import { call, useConnection, useSession } from '../sync';
import { Card, confirm, Row, toast } from '../ui';
import { useTask } from '../ui/useTask';
import { useText } from './careTexts';
import { saveCustomerExport } from './saveCustomerExport';

function Actions({ customer }: { customer: Customer }): ReactElement {
  const t = useText();
  const disabled = useConnection((connection) => !connection.online);
  const { id: customerId, displayName: name } = customer;

  const blocking = useTask((blocked: boolean) => call(blockCustomer, { customerId, blocked }));
  const exporting = useTask(() => saveCustomerExport(customer));
  const erasing = useTask(async () => {
    closeDetail();
    toast(t('erasing'));
    await call(eraseCustomer, { customerId }, { timeoutMs: CUSTOMER_DATA_SECONDS * 1000 });
    toast(t('erased'), { tone: 'good' });
  });

  const block = async (): Promise<void> => {
    const question = { title: t('blockTitle', { name }), message: t('blockMessage') };
    if (await confirm({ ...question, confirmLabel: t('block'), destructive: true }))
      blocking.run(true);
  };
  const erase = async (): Promise<void> => {
    const question = { title: t('eraseTitle', { name }), message: t('eraseMessage') };
    if (await confirm({ ...question, confirmLabel: t('eraseForGood'), destructive: true }))
      erasing.run();
  };

  return (
    <Card title={t('manage')}>
      <Row
        tone="accent"
        title={t('export')}
        disabled={disabled}
        pending={exporting.pending}
        onPress={exporting.run}
      />
      <Row
        disabled={disabled}
        pending={blocking.pending}
        {...(customer.blocked
          ? { tone: 'accent', title: t('unblock'), onPress: () => blocking.run(false) }
          : { tone: 'bad', title: t('block'), onPress: block })}
      />
      <Row
        tone="bad"
        title={t('erase')}
        disabled={disabled}
        pending={erasing.pending}
        onPress={erase}
      />
    </Card>
  );
}

export function CustomerAdminCard({ customer }: { customer: Customer }): ReactElement {
  const t = useText();
  const isSupervisor = useSession((session) => session.isSupervisor);

  return (
    <>
      {customer.blocked && (
        <Card>
          <Row tone="warn" title={t('blocked')} subtitle={t('blockedHint')} />
        </Card>
      )}
      {isSupervisor && <Actions key={customer.id} customer={customer} />}
    </>
  );
}
