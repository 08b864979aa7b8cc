import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, Text } from '../ui';

interface Props {
  message: string;
  warning?: string;
  children?: ReactNode;
}

/** Stands in the composer's place: why there is none, and what can be done instead. */
export function ActionBar({ message, warning, children }: Props): ReactElement {
  return (
    <View style={styles.bar}>
      <View>
        {warning ? (
          <Text variant="label" color="warn" center>
            {warning}
          </Text>
        ) : null}
        <Text variant="caption" color="quiet" center>
          {message}
        </Text>
      </View>
      {children ? <View style={styles.buttons}>{children}</View> : null}
    </View>
  );
}

export const { fillsBar } = StyleSheet.create({ fillsBar: { flexGrow: 1 } });

const styles = StyleSheet.create({
  bar: {
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
