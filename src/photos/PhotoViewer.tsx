import { MinusIcon } from 'phosphor-react-native/src/icons/Minus';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useEffect, useRef, type ReactElement } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';
import type { Message } from '../../domain/message';
import { useCommonText } from '../i18n';
import { ErrorState, IconButton, Loading, space, themedStyles } from '../ui';
import { Overlay } from '../ui/Overlay';
import { useText } from './i18n';
import { Picture } from './Picture';
import { fitWithin } from './sizing';
import { usePhoto } from './usePhoto';

const MOST_ZOOM = 6;
const ZOOM_STEP = 1.8;

interface Props {
  message: Message;
  onClose: () => void;
}

/** Full screen. Pinch, double tap or the buttons zoom, and a swipe up or down closes it. */
export function PhotoViewer({ message, onClose }: Props): ReactElement {
  const t = useText();
  const common = useCommonText();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const room = useWindowDimensions();
  const zoom = useRef<ResumableZoomRefType>(null);
  const { uri, failed, retry } = usePhoto(message);
  const size = fitWithin(message.imageSize ?? room, room);
  useEffect(() => Keyboard.dismiss(), []);

  const scale = (): number => zoom.current?.getState().scale ?? 1;
  const zoomBy = (factor: number): void => zoom.current?.zoom(scale() * factor);

  return (
    <Overlay label={common('photo')} onClose={onClose}>
      <View style={styles.backdrop}>
        {uri ? (
          <ResumableZoom
            ref={zoom}
            extendGestures
            maxScale={MOST_ZOOM}
            onSwipe={(way) => (way === 'up' || way === 'down') && scale() === 1 && onClose()}
          >
            <Picture uri={uri} size={size} label={common('photo')} zoomable />
          </ResumableZoom>
        ) : failed ? (
          <ErrorState message={t('loadFailed')} onRetry={retry} />
        ) : (
          <Loading />
        )}
        <View style={[styles.controls, { top: top + space.sm }]}>
          <IconButton icon={PlusIcon} label={t('zoomIn')} onPress={() => zoomBy(ZOOM_STEP)} />
          <IconButton icon={MinusIcon} label={t('zoomOut')} onPress={() => zoomBy(1 / ZOOM_STEP)} />
          <IconButton icon={XIcon} label={common('dismiss')} onPress={onClose} />
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  backdrop: { flex: 1, overflow: 'hidden', backgroundColor: colors.page },
  controls: { position: 'absolute', right: space.sm, flexDirection: 'row', gap: space.xs },
}));
