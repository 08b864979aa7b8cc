import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactElement } from 'react';
import { EmptyState } from '../ui';
import { useText } from './i18n';
import { Themed } from './Themed';
import { useSplashHidden } from './useSplashHidden';

export function UnconfiguredScreen(): ReactElement {
  const t = useText();
  useSplashHidden();

  return (
    <Themed>
      <EmptyState
        icon={WarningCircleIcon}
        title={t('unconfigured.title')}
        message={t('unconfigured.message')}
      />
    </Themed>
  );
}
