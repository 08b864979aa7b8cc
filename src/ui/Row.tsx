import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { RowContent, type RowContentProps } from './RowContent';
import { useTheme } from './theme';
import { Touchable } from './Touchable';

interface Props extends RowContentProps {
  onPress?: () => void;
  /** Shown by default on a row that can be pressed, unless it has a tone, as an action does. */
  chevron?: boolean;
  pending?: boolean;
  /** The row's screen is the one open beside the list. */
  current?: boolean;
}

export function Row({ onPress, chevron, pending, current, trailing, ...row }: Props): ReactElement {
  const { colors } = useTheme();
  const leadsOn = chevron ?? (Boolean(onPress) && !row.tone);

  const content = (
    <RowContent
      {...row}
      trailing={
        <>
          {trailing}
          {pending && <ActivityIndicator aria-hidden color={colors.quiet} />}
          {leadsOn && !pending && <CaretRightIcon size={16} weight="bold" color={colors.quiet} />}
        </>
      }
    />
  );
  if (!onPress) return content;

  return (
    <Touchable
      onPress={() => onPress()}
      disabled={row.disabled || pending}
      aria-busy={pending}
      aria-current={current ? 'page' : undefined}
      style={current && { backgroundColor: colors.accentSoft }}
    >
      {content}
    </Touchable>
  );
}
