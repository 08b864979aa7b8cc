import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { useTheme } from './theme';
import { typography, type ColorName } from './tokens';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  bold?: boolean;
  center?: boolean;
  /** Marks the text as a heading for screen readers. */
  heading?: boolean;
}

export function Text({
  variant = 'body',
  color = 'ink',
  bold,
  center,
  heading,
  style,
  ...props
}: Props): ReactElement {
  const { colors } = useTheme();

  return (
    <NativeText
      role={heading ? 'heading' : undefined}
      style={[
        styles.contained,
        styles[variant],
        { color: colors[color] },
        bold && styles.bold,
        center && styles.center,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  // A browser would otherwise let one long word push its box wider than the parent.
  contained: { minWidth: 0, maxWidth: '100%' },
  bold: { fontWeight: '700' },
  center: { textAlign: 'center' },
});
