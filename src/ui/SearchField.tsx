import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCommonText } from '../i18n';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';
import { themedStyles, useTheme } from './theme';
import { radius, space, TOUCH_TARGET } from './tokens';

interface Props extends Omit<InputProps, 'style'> {
  value: string;
  onChangeText: (value: string) => void;
}

export function SearchField(props: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const t = useCommonText();

  return (
    <View style={styles.field}>
      <Input
        placeholder={props.label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...props}
      />
      <View style={styles.glass}>
        <MagnifyingGlassIcon size={18} weight="bold" color={colors.quiet} />
      </View>
      {props.value !== '' && (
        <View style={styles.clear}>
          <IconButton
            kind="plain"
            icon={XIcon}
            label={t('clear')}
            onPress={() => props.onChangeText('')}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  field: { justifyContent: 'center' },
  input: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: TOUCH_TARGET - space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.full,
    backgroundColor: colors.page,
  },
  glass: { position: 'absolute', left: 14, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
}));
