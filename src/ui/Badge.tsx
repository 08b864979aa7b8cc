import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { themedStyles } from './theme';
import { radius } from './tokens';

export function Badge({ count }: { count: number }): ReactElement | null {
  const styles = useStyles();
  if (count <= 0) return null;

  return (
    <View style={styles.badge}>
      <Text variant="micro" color="onAccent" bold maxFontSizeMultiplier={1.3}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  badge: {
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: radius.full,
    backgroundColor: colors.accent,
  },
}));
