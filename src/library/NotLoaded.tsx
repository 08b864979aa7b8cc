import type { ReactElement } from 'react';
import { reconnect, useConnection } from '../sync';
import { ErrorState, Loading } from '../ui';
import { useText } from './i18n';
import { useLibrary } from './store';

/** Stands in for entries that neither the saved copy nor the server has brought. */
export function NotLoaded(): ReactElement {
  const t = useText();
  const error = useLibrary((library) => library.error);
  const online = useConnection((connection) => connection.online);

  if (!online) return <ErrorState message={t('notSaved')} onRetry={reconnect} />;
  return error ? <ErrorState error={error} onRetry={reconnect} /> : <Loading />;
}
