import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Scrim } from './Scrim';
import { themedStyles } from './theme';
import { radius, space } from './tokens';

interface Props {
  width: number;
  height?: number;
  onClose: () => void;
  children: ReactNode;
}

/** A card in the middle of an overlay. */
export function Dialog({ width, height, onClose, children }: Props): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.centred}>
      <Scrim onPress={onClose} />
      <View style={[styles.card, { maxWidth: width, height }]}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  centred: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl },
  card: {
    width: '100%',
    maxHeight: '100%',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.xl,
    backgroundColor: colors.panel,
    boxShadow: `0 24px 64px ${colors.shadow}`,
  },
}));
