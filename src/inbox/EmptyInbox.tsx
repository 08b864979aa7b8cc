import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { TrayIcon } from 'phosphor-react-native/src/icons/Tray';
import type { ReactElement } from 'react';
import { reconnect, Unreachable, useConnection, useSession } from '../sync';
import { EmptyState, ErrorState, Loading } from '../ui';
import { changeStatus } from './changeStatus';
import { useText } from './i18n';
import { useInbox, type Segment } from './store';

interface Props {
  segment: Segment;
  searching: boolean;
  onSeeQueue: () => void;
}

/** What a segment shows in place of rows, with the next step where there is one. */
export function EmptyInbox({ segment, searching, onSeeQueue }: Props): ReactElement {
  const t = useText();
  const inbox = useInbox();
  const online = useConnection((connection) => connection.online);
  const away = useSession(({ agent }) => agent.status !== 'online');

  if (!inbox[segment]) {
    const error = online ? inbox.error : new Unreachable();
    return error ? <ErrorState error={error} onRetry={reconnect} /> : <Loading />;
  }
  if (searching) {
    const words = { title: t('empty.noMatch'), message: t('empty.noMatchHint') };
    return <EmptyState icon={MagnifyingGlassIcon} {...words} />;
  }

  const empty = { icon: TrayIcon, title: t('empty.title') };
  const count = inbox.waiting?.length ?? 0;
  if (segment === 'mine' && count > 0) {
    const action = { label: t('empty.seeQueue'), onPress: onSeeQueue };
    return <EmptyState {...empty} message={t('empty.queued', { count })} action={action} />;
  }
  if (segment === 'mine' && away && online) {
    return (
      <EmptyState
        {...empty}
        message={t('empty.away')}
        action={{ label: t('status.goOnline'), onPress: () => changeStatus('online') }}
      />
    );
  }
  return <EmptyState {...empty} message={t(`empty.${segment}`)} />;
}
