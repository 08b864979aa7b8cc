import { router } from 'expo-router';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import type { ReactElement } from 'react';
import { EmptyState, Screen } from '../ui';
import { useText } from './i18n';

export function NotFoundScreen(): ReactElement {
  const t = useText();

  return (
    <Screen>
      <EmptyState
        icon={MagnifyingGlassIcon}
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={{ label: t('toInbox'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
