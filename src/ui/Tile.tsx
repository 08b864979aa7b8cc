import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { themedStyles } from './theme';
import { radius, space, type ColorName } from './tokens';

interface Props {
  name: string;
  value: string;
  detail?: string | false;
  color?: ColorName;
  minor?: boolean;
}

/** A named figure. A minor one takes a single line. */
export function Tile({ name, value, detail, color, minor }: Props): ReactElement {
  const styles = useStyles();

  return (
    <View
      accessible
      role="group"
      aria-label={[`${name}: ${value}`, detail].filter(Boolean).join(', ')}
      style={[styles.tile, minor && styles.minor]}
    >
      <Text variant="caption" color="quiet" style={minor && styles.minorName}>
        {name}
      </Text>
      <Text variant={minor ? 'heading' : 'title'} color={color} style={!minor && styles.figure}>
        {value}
      </Text>
      {detail ? (
        <Text variant="caption" color="quiet">
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    gap: 2,
    padding: space.lg,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.lg,
    backgroundColor: colors.panel,
  },
  figure: { fontSize: 28, lineHeight: 36 },
  minor: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.md },
  minorName: { flex: 1 },
}));
