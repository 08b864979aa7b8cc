import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useCommonText } from '../i18n';
import { useTheme } from './theme';
import { space } from './tokens';

export function Loading(): ReactElement {
  const { colors } = useTheme();
  const t = useCommonText();

  return (
    <ActivityIndicator
      aria-label={t('loading')}
      color={colors.quiet}
      style={{ flexGrow: 1, padding: space.xl }}
    />
  );
}
