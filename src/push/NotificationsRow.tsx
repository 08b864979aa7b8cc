import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import type { ReactElement } from 'react';
import { useCommonText } from '../i18n';
import { Row, Text } from '../ui';
import { useText } from './i18n';
import { checkPermission, usePush } from './store';
import { system } from './system';

const ON_PRESS = {
  granted: system.openSettings,
  denied: system.openSettings,
  undetermined: (): void => void checkPermission({ ask: true }),
};

export function NotificationsRow(): ReactElement {
  const t = useText();
  const common = useCommonText();
  const { hasGateway, permission } = usePush();
  const silenced = permission === 'denied' || permission === 'undetermined';
  const cure = system.openSettings ? common('openSettings') : t('allowInBrowser');

  return (
    <Row
      icon={BellIcon}
      title={t('title')}
      value={permission && t(`permission.${permission}`)}
      onPress={permission && ON_PRESS[permission]}
      subtitle={
        <>
          {silenced && (
            <Text variant="caption" color={permission === 'denied' ? 'warn' : 'quiet'}>
              {t('silenced')}
            </Text>
          )}
          {permission === 'denied' && (
            <Text variant="caption" color={system.openSettings ? 'accent' : 'quiet'}>
              {cure}
            </Text>
          )}
          {!hasGateway && (
            <Text variant="caption" color="quiet">
              {t('notSetUp')}
            </Text>
          )}
        </>
      }
    />
  );
}
