import type { Icon } from 'phosphor-react-native';
import { use, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { DividedContext } from './Card';
import { Text } from './Text';
import { themedStyles, useTheme } from './theme';
import { space, TONES, type Tone } from './tokens';

export interface RowContentProps {
  title: string;
  subtitle?: ReactNode;
  value?: string;
  icon?: Icon;
  leading?: ReactNode;
  trailing?: ReactNode;
  tone?: Tone;
  disabled?: boolean;
}

/** The layout that every kind of row shares. */
export function RowContent({
  title,
  subtitle,
  value,
  icon: Glyph,
  leading,
  trailing,
  tone,
  disabled,
}: RowContentProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const divided = use(DividedContext);
  const ink = tone ? TONES[tone].ink : 'ink';

  return (
    <View style={[styles.row, disabled && styles.disabled]}>
      {Glyph && <Glyph size={22} color={colors[ink]} />}
      {leading}
      <View style={[styles.body, divided && styles.divided]}>
        <View style={styles.titles}>
          <Text variant="row" color={ink} numberOfLines={2}>
            {title}
          </Text>
          {typeof subtitle === 'string' ? (
            <Text variant="caption" color="quiet">
              {subtitle}
            </Text>
          ) : (
            subtitle
          )}
        </View>
        {value ? (
          <Text variant="label" color="quiet" numberOfLines={2} style={styles.value}>
            {value}
          </Text>
        ) : null}
        {trailing}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingLeft: space.lg },
  body: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: 10,
    paddingRight: space.lg,
  },
  divided: { borderTopWidth: 1, borderTopColor: colors.line },
  titles: { flex: 1, gap: 2 },
  value: { maxWidth: '55%', fontWeight: '400', textAlign: 'right' },
  disabled: { opacity: 0.45 },
}));
