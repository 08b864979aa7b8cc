import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { use, useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { Message } from '../../domain/message';
import { PhotoBubble } from '../photos/PhotoBubble';
import { IconButton, radius, space, Text, themedStyles, useTheme } from '../ui';
import { useText } from './i18n';
import { MessageActionsContext } from './MessageActions';
import { MessageText } from './MessageText';

interface Props {
  message: Message;
  /** It continues a block, and tucks in under the bubble above. */
  joined: boolean;
}

type Look = 'customer' | 'reply' | 'dimmed' | 'failed' | 'note';

function lookOf({ sender, kind, deliveryState }: Message): Look {
  if (sender === 'customer') return 'customer';
  if (kind === 'note') return 'note';
  if (deliveryState === 'failed') return 'failed';
  return deliveryState === 'pending' || sender === 'system' ? 'dimmed' : 'reply';
}

function NoteLabel(): ReactElement {
  const t = useText();
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View style={styles.noteLabel}>
      <LockSimpleIcon size={12} weight="fill" color={colors.warn} />
      <Text variant="micro" color="warn">
        {t('privateNote')}
      </Text>
    </View>
  );
}

export function Bubble({ message, joined }: Props): ReactElement {
  const t = useText();
  const styles = useStyles();
  const actions = use(MessageActionsContext);
  const [hovered, setHovered] = useState(false);
  const look = lookOf(message);
  const side = look === 'customer' ? 'left' : 'right';
  const corners = [styles.corners, styles[`${side}Tail`], joined && styles[`${side}Joined`]];
  const showMenu = (): void => actions?.showMenu(message);

  if (message.kind === 'image') {
    return (
      <View style={[styles.line, styles[side]]}>
        <PhotoBubble
          key={message.id}
          message={message}
          style={corners}
          onPress={() => actions?.showPhoto(message)}
        />
      </View>
    );
  }

  return (
    <View
      style={[styles.line, styles[side]]}
      onPointerEnter={({ nativeEvent }) => setHovered(nativeEvent.pointerType === 'mouse')}
      onPointerLeave={() => setHovered(false)}
    >
      <Pressable
        tabIndex={-1}
        onLongPress={showMenu}
        accessibilityActions={[{ name: 'longpress', label: t('messageActions') }]}
        onAccessibilityAction={showMenu}
        style={[styles.bubble, corners, styles[look]]}
      >
        {look === 'note' && <NoteLabel />}
        <MessageText text={message.text ?? ''} color={look === 'reply' ? 'onAccent' : 'ink'} />
      </Pressable>
      {hovered && (
        <View style={styles.more}>
          <IconButton
            kind="plain"
            icon={DotsThreeIcon}
            label={t('messageActions')}
            onPress={showMenu}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  line: { alignItems: 'center', paddingVertical: 2 },
  left: { flexDirection: 'row' },
  right: { flexDirection: 'row-reverse' },
  corners: { borderRadius: radius.lg },
  leftTail: { borderBottomLeftRadius: radius.sm },
  leftJoined: { borderTopLeftRadius: radius.sm },
  rightTail: { borderBottomRightRadius: radius.sm },
  rightJoined: { borderTopRightRadius: radius.sm },
  bubble: { maxWidth: '80%', paddingHorizontal: 14, paddingVertical: 9, cursor: 'auto' },
  customer: { backgroundColor: colors.raised },
  reply: { backgroundColor: colors.accent },
  dimmed: { backgroundColor: colors.accentSoft },
  failed: { backgroundColor: colors.badSoft },
  note: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.warn,
    backgroundColor: colors.warnSoft,
  },
  noteLabel: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginBottom: 2 },
  // Taller than a one-line bubble, which must not grow under the mouse.
  more: { marginVertical: -space.sm },
}));
