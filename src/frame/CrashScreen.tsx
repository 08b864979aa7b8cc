import { router, type ErrorBoundaryProps } from 'expo-router';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactElement } from 'react';
import { EmptyState } from '../ui';
import { useText } from './i18n';
import { Themed } from './Themed';
import { useSplashHidden } from './useSplashHidden';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const t = useText();
  useSplashHidden();

  function returnToInbox(): void {
    router.replace('/');
    void retry();
  }

  return (
    <Themed>
      <EmptyState
        icon={WarningCircleIcon}
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('toInbox'), onPress: returnToInbox }}
      />
    </Themed>
  );
}
