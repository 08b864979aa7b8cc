import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { FullWindowOverlay } from 'react-native-screens';
import { DividedContext } from './Card';
import { useTopOverlay } from './overlays';
import { Toasts } from './Toasts';

interface Props {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** A layer over the whole window that holds the focus, and closes on Escape or Android's Back. */
export function Overlay({ label, onClose, children }: Props): ReactElement {
  const onTop = useTopOverlay();

  const layer = (
    <GestureHandlerRootView style={styles.fill} onAccessibilityEscape={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <DividedContext value={false}>{children}</DividedContext>
      </KeyboardAvoidingView>
      {onTop && <Toasts />}
    </GestureHandlerRootView>
  );

  // iOS presents one modal at a time, which would swallow a question asked over a sheet.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{layer}</FullWindowOverlay>;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {layer}
    </Modal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
