import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactElement } from 'react';
import { paths } from '../../domain/paths';
import { SweepStatus } from '../../domain/workspace';
import { timeAgo } from '../i18n';
import { useConnection, useLiveRecord, useServerNow, useSession } from '../sync';
import { Strip } from '../ui';
import { useText } from './i18n';
import { isSweepOverdue } from './live';

export function SweepWarning(): ReactElement | null {
  const t = useText();
  const { id, createdAt } = useSession((session) => session.workspace);
  const online = useConnection((connection) => connection.online);
  const sweep = useLiveRecord(SweepStatus, paths.sweepStatus(id));
  const now = useServerNow();

  const ranAt = sweep.data?.ranAt;
  if (!online || sweep.status !== 'ready' || !isSweepOverdue(ranAt ?? createdAt, now)) return null;
  const message = ranAt ? t('sweepStopped', { when: timeAgo(ranAt, now) }) : t('sweepNeverRan');
  return <Strip tone="bad" icon={WarningCircleIcon} message={message} />;
}
