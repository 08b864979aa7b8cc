import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import type { ReactElement } from 'react';
import { Strip } from '../ui';
import { useConnection } from './connection';
import { useText } from './i18n';

export function OfflineStrip(): ReactElement | null {
  const t = useText();
  const { online, readOnly } = useConnection();
  if (online) return null;
  return <Strip tone="warn" icon={CloudSlashIcon} message={t(readOnly ? 'readOnly' : 'offline')} />;
}
