import type { ReactElement } from 'react';
import { useViewParams } from '../navigation';
import { CONVERSATION_ROUTE, useDetails } from '../navigation/details';
import { OfflineStrip } from '../sync/OfflineStrip';
import { Header } from '../ui';
import { CustomerDetails } from './CustomerDetails';
import { useText } from './i18n';

export function CustomerScreen(): ReactElement {
  const t = useText();
  const [{ id = '' }] = useViewParams<{ id: string }>();
  const threadBelow = useDetails(
    ({ details }) => details.find(({ name }) => name === CONVERSATION_ROUTE)?.id,
  );

  const header = (
    <>
      <Header title={t('title')} />
      <OfflineStrip />
    </>
  );
  return <CustomerDetails customerId={id} conversationId={threadBelow} header={header} />;
}
