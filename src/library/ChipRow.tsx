import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../ui';

interface Props {
  label: string;
  /** For a row that runs from edge to edge. */
  inset?: boolean;
  children: ReactNode;
}

export function ChipRow({ label, inset, children }: Props): ReactElement {
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={label}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={[styles.chips, inset && styles.inset]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0 },
  chips: { alignItems: 'center', gap: space.sm },
  inset: { paddingHorizontal: space.lg, paddingVertical: space.xs },
});
