import { useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Input, type InputProps } from './Input';
import { Text } from './Text';
import { space, TOUCH_TARGET } from './tokens';

export interface FieldProps extends InputProps {
  error?: string;
  hint?: string;
  counter?: { length: number; limit: number };
  /** An icon button drawn inside the box, at its end. */
  trailing?: ReactNode;
}

export function Field({
  error,
  hint,
  counter,
  trailing,
  style,
  ...input
}: FieldProps): ReactElement {
  const noteId = useId();
  const note = error || hint;

  return (
    <View style={styles.field}>
      <View style={styles.heading}>
        <Text variant="label" color="quiet" aria-hidden style={styles.label}>
          {input.label}
        </Text>
        {counter && (
          <Text variant="caption" color={counter.length > counter.limit ? 'bad' : 'quiet'}>
            {counter.length} / {counter.limit}
          </Text>
        )}
      </View>
      <View>
        <Input
          invalid={Boolean(error)}
          aria-describedby={note ? noteId : undefined}
          accessibilityHint={note}
          style={[
            input.multiline && styles.multiline,
            Boolean(trailing) && styles.shortened,
            style,
          ]}
          {...input}
        />
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
      {note ? (
        <Text
          id={noteId}
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'bad' : 'quiet'}
          style={styles.note}
        >
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  heading: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs },
  label: { flex: 1 },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  shortened: { paddingRight: TOUCH_TARGET + space.xs },
  trailing: { position: 'absolute', top: 0, bottom: 0, right: 2, justifyContent: 'center' },
  note: { paddingHorizontal: space.xs },
});
