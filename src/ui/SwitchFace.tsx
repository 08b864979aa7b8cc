import type { ReactElement } from 'react';
import { Switch, View } from 'react-native';
import { useTheme } from './theme';
import { palettes } from './tokens';

/** The platform's switch, for show: the row around it takes the press. */
export function SwitchFace({ on }: { on: boolean }): ReactElement {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={{ pointerEvents: 'none' }}>
      <Switch
        value={on}
        trackColor={{ false: colors.quiet, true: colors.accent }}
        thumbColor={palettes.light.panel}
      />
    </View>
  );
}
