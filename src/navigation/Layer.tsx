import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { PaneVisibleContext, usePaneVisible } from './pane';

interface Props {
  visible: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Hides a screen without taking its size, so that its list keeps its rows and its place. */
export function Layer({ visible, style = StyleSheet.absoluteFill, children }: Props): ReactElement {
  const parentVisible = usePaneVisible();

  return (
    <View aria-hidden={!visible} style={[style, !visible && styles.hidden]}>
      <PaneVisibleContext value={visible && parentVisible}>{children}</PaneVisibleContext>
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { visibility: 'hidden', opacity: 0, pointerEvents: 'none' },
});
