import type { ReactElement } from 'react';
import { Text as NativeText, Platform, StyleSheet, type TextProps } from 'react-native';
import { useTheme } from './theme';
import { typography, type ColorName } from './tokens';

/** The system font. The web's default list has none for Linux, and would fall back to Arial. */
export const FONT_FAMILY = Platform.select({
  web: '-apple-system, BlinkMacSystemFont, "Segoe UI", Inter, system-ui, sans-serif',
});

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
  const headingLevel = variant === 'title' || variant === 'heading' ? 1 : 2;

  return (
    <NativeText
      role={heading ? 'heading' : undefined}
      aria-level={heading ? headingLevel : undefined}
      style={[
        styles.base,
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
  base: { fontFamily: FONT_FAMILY, minWidth: 0, maxWidth: '100%' },
  bold: { fontWeight: '700' },
  center: { textAlign: 'center' },
});
