import { ImageIcon } from 'phosphor-react-native/src/icons/Image';
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import type { Message } from '../../domain/message';
import { useCommonText } from '../i18n';
import { space, Text, themedStyles, Touchable, useTheme } from '../ui';
import { useText } from './i18n';
import { Picture } from './Picture';
import { bubbleSize } from './sizing';
import { usePhoto } from './usePhoto';

interface Props {
  message: Message;
  style: StyleProp<ViewStyle>;
  onPress: () => void;
}

/** Has its final size before the photo loads. */
export function PhotoBubble({ message, style, onPress }: Props): ReactElement {
  const t = useText();
  const common = useCommonText();
  const styles = useStyles();
  const { colors } = useTheme();
  const { uri, failed, retry } = usePhoto(message);
  const size = bubbleSize(message.imageSize);

  return (
    <Touchable
      label={t(uri ? 'open' : failed ? 'loadFailed' : 'arriving')}
      disabled={!uri && !failed}
      onPress={uri ? onPress : retry}
      style={[styles.bubble, size, style, message.deliveryState === 'pending' && styles.dimmed]}
    >
      {uri ? (
        <Picture uri={uri} size={size} label={common('photo')} />
      ) : failed ? (
        <>
          <ImageIcon size={24} color={colors.quiet} />
          <Text variant="caption" color="quiet" center numberOfLines={3}>
            {t('loadFailed')}
          </Text>
        </>
      ) : (
        <ActivityIndicator aria-hidden color={colors.quiet} />
      )}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bubble: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    overflow: 'hidden',
    outlineOffset: 0,
    backgroundColor: colors.raised,
  },
  dimmed: { opacity: 0.6 },
}));
