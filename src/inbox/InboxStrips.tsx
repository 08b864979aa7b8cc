import { ArrowBendUpLeftIcon } from 'phosphor-react-native/src/icons/ArrowBendUpLeft';
import type { ReactElement } from 'react';
import { clockTime } from '../i18n';
import { openDetail } from '../navigation';
import { useSession } from '../sync';
import { OfflineStrip } from '../sync/OfflineStrip';
import { StrandedReplies } from '../thread/StrandedReplies';
import { Strip } from '../ui';
import { changeStatus } from './changeStatus';
import { useText } from './i18n';
import { OWED_LISTED } from './queries';
import { useInbox } from './store';

export function InboxStrips(): ReactElement {
  const t = useText();
  const autoBusyAt = useSession(({ agent }) => agent.status === 'busy' && agent.autoBusyAt);
  const count = useInbox(({ owed }) => owed?.length ?? 0);

  return (
    <>
      <OfflineStrip />
      <StrandedReplies />
      {autoBusyAt && (
        <Strip
          tone="warn"
          message={t('status.autoBusy', { time: clockTime(autoBusyAt) })}
          action={{ label: t('status.goOnline'), onPress: () => changeStatus('online') }}
        />
      )}
      {count > 0 && (
        <Strip
          tone="accent"
          icon={ArrowBendUpLeftIcon}
          message={t(count < OWED_LISTED ? 'owed.strip' : 'owed.stripFull', { count })}
          onPress={() => openDetail('/owed')}
        />
      )}
    </>
  );
}
