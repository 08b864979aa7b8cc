import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactElement } from 'react';
import { errorText, useCommonText } from '../i18n';
import { EmptyState } from './EmptyState';

interface Props {
  error?: unknown;
  message?: string;
  onRetry?: () => void;
}

export function ErrorState({ error, message, onRetry }: Props): ReactElement {
  const t = useCommonText();

  return (
    <EmptyState
      icon={WarningCircleIcon}
      title={t('loadFailed')}
      message={message ?? errorText(error)}
      action={onRetry && { label: t('retry'), onPress: onRetry }}
    />
  );
}
