import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { FONT_FAMILY } from './Text';
import { themedStyles, useTheme } from './theme';
import { radius, space, typography } from './tokens';

export interface InputProps extends TextInputProps {
  label: string;
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

export function Input({
  label,
  invalid,
  style,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [focused, setFocused] = useState(false);

  return (
    <TextInput
      aria-label={label}
      aria-invalid={invalid}
      placeholderTextColor={colors.quiet}
      cursorColor={colors.accent}
      keyboardAppearance={scheme}
      onFocus={(event) => {
        setFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setFocused(false);
        onBlur?.(event);
      }}
      style={[styles.input, style, focused && styles.focused, invalid && styles.invalid]}
      {...props}
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  input: {
    minHeight: 48,
    minWidth: 0,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.md,
    backgroundColor: colors.panel,
    color: colors.ink,
    fontFamily: FONT_FAMILY,
    fontSize: typography.body.fontSize,
  },
  focused: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineStyle: 'solid',
    outlineWidth: 2,
    outlineOffset: -2,
  },
  invalid: { borderColor: colors.bad, outlineColor: colors.bad },
}));
