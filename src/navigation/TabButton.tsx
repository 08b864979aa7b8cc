import { BooksIcon } from 'phosphor-react-native/src/icons/Books';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { TrayIcon } from 'phosphor-react-native/src/icons/Tray';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useUnreadTotal } from '../inbox/store';
import { useSession } from '../sync';
import { Avatar, Badge, Text, Touchable, useTheme } from '../ui';
import { useText } from './i18n';
import type { Tab } from './tabs';

const ICON_SIZE = 22;

export const TAB_ICONS = {
  index: TrayIcon,
  history: ClockCounterClockwiseIcon,
  library: BooksIcon,
};

export interface TabChoice {
  current: Tab;
  onSelect: (tab: Tab) => void;
}

interface Props extends TabChoice {
  tab: Tab;
  style: StyleProp<ViewStyle>;
}

export function TabButton({ tab, current, onSelect, style }: Props): ReactElement {
  const t = useText();
  const { colors } = useTheme();
  const agentId = useSession((session) => session.agentId);
  const unreadTotal = useUnreadTotal();

  const selected = tab === current;
  const ink = selected ? 'accent' : 'ink';
  const name = t(`tab.${tab}`);
  const unread = tab === 'index' ? unreadTotal : 0;
  const Glyph = tab === 'me' ? undefined : TAB_ICONS[tab];

  return (
    <Touchable
      role="tab"
      label={unread > 0 ? t('withUnread', { tab: name, unread }) : name}
      aria-selected={selected}
      onPress={() => onSelect(tab)}
      style={[styles.button, style]}
    >
      <View>
        {Glyph ? (
          <Glyph size={ICON_SIZE} weight={selected ? 'fill' : 'regular'} color={colors[ink]} />
        ) : (
          <Avatar seed={agentId} size={ICON_SIZE} />
        )}
        <View style={styles.badge}>
          <Badge count={unread} />
        </View>
      </View>
      <Text variant="micro" color={ink} numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {name}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', gap: 2 },
  badge: {
    position: 'absolute',
    top: -6,
    left: ICON_SIZE - 1,
    width: 48,
    alignItems: 'flex-start',
    transform: [{ scale: 0.85 }],
    transformOrigin: 'left',
    pointerEvents: 'none',
  },
});
