import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useCommonText } from '../i18n';
import { Button, Text, TOUCH_TARGET, useTheme } from '../ui';
import { useText } from './i18n';

interface Props {
  /** Keeps its height while idle, so that the messages don't move as a page starts or ends. */
  tall: boolean;
  state?: 'loading' | 'failed';
  onRetry: () => void;
}

export function PageEdge({ tall, state, onRetry }: Props): ReactElement {
  const t = useText();
  const common = useCommonText();
  const { colors } = useTheme();

  return (
    <View style={tall && styles.edge}>
      {state === 'loading' && (
        <ActivityIndicator aria-label={common('loading')} color={colors.quiet} />
      )}
      {state === 'failed' && (
        <>
          <Text variant="caption" color="quiet" style={styles.words}>
            {t('pageFailed')}
          </Text>
          <Button kind="plain" small label={common('retry')} onPress={onRetry} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  edge: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  words: { flexShrink: 1 },
});
