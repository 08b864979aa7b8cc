import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { use, type ReactElement } from 'react';
import { View } from 'react-native';
import { DividedContext } from './Card';
import { RowContent, type RowContentProps } from './RowContent';
import { themedStyles, useTheme } from './theme';
import { radius } from './tokens';
import { Touchable } from './Touchable';

interface Props extends Omit<RowContentProps, 'trailing'> {
  selected: boolean;
  onPress: () => void;
  /** A checkbox, where the default is a radio button. */
  multiple?: boolean;
}

export function ChoiceRow({ selected, onPress, multiple, ...row }: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const inCard = use(DividedContext);

  return (
    <Touchable
      role={multiple ? 'checkbox' : 'radio'}
      aria-checked={selected}
      disabled={row.disabled}
      onPress={() => onPress()}
      style={!inCard && [styles.loose, selected && styles.selected]}
    >
      <RowContent
        {...row}
        trailing={
          <View style={[styles.mark, multiple && styles.square, selected && styles.marked]}>
            {selected && <CheckIcon size={13} weight="bold" color={colors.onAccent} />}
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  loose: { borderRadius: radius.md },
  selected: { backgroundColor: colors.raised },
  mark: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.quiet,
    borderRadius: radius.full,
  },
  square: { borderRadius: 6 },
  marked: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
