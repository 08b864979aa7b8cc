import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset } from './layout';
import { themedStyles } from './theme';
import { COLUMN_WIDTH, space } from './tokens';

interface Props {
  header?: ReactNode;
  /** Puts the children in a padded column that scrolls, and keeps its fields above the keyboard. */
  scroll?: boolean;
  /** Stays at the bottom and rides on the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function Screen({ header, scroll, footer, children }: Props): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const bottom = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View style={[styles.screen, !header && { paddingTop: top }]}>
      {header}
      {scroll ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + space.xxl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.scrolled, { paddingBottom: footer ? 0 : bottom }]}
        >
          <View style={[styles.column, styles.content]}>{children}</View>
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <View style={[styles.footer, { paddingBottom: bottom }]}>
            <View
              style={[styles.column, styles.actions]}
              onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            >
              {footer}
            </View>
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  scrolled: { flexGrow: 1 },
  column: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
  },
  content: { flexGrow: 1, gap: space.xl, paddingVertical: space.xl },
  footer: { backgroundColor: colors.panel, borderTopWidth: 1, borderTopColor: colors.line },
  actions: { gap: space.sm, paddingVertical: space.md },
}));
