import { createContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { themedStyles } from './theme';
import { radius, space } from './tokens';

/** Tells rows to draw the line above them, however deep in other components they sit. */
export const DividedContext = createContext(false);

interface Props {
  title?: string;
  footer?: string;
  /** For content other than rows, which bring their own padding. */
  padded?: boolean;
  children: ReactNode;
}

export function Card({ title, footer, padded, children }: Props): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.section}>
      {title ? (
        <Text heading aria-level={2} variant="micro" color="quiet" style={styles.title}>
          {title}
        </Text>
      ) : null}
      <View style={styles.card}>
        <View style={padded ? styles.padded : styles.rows}>
          <DividedContext value={!padded}>{children}</DividedContext>
        </View>
      </View>
      {footer ? (
        <Text variant="caption" color="quiet" style={styles.footer}>
          {footer}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  section: { gap: space.sm },
  title: { paddingHorizontal: space.xs, letterSpacing: 0.6, textTransform: 'uppercase' },
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.lg,
    backgroundColor: colors.panel,
  },
  // Tucks the first row's divider out of sight.
  rows: { marginTop: -1 },
  padded: { gap: space.lg, padding: space.lg },
  footer: { paddingHorizontal: space.xs },
}));
