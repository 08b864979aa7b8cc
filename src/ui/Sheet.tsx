import { XIcon } from 'phosphor-react-native/src/icons/X';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useCommonText } from '../i18n';
import { Dialog } from './Dialog';
import { Drawer } from './Drawer';
import { IconButton } from './IconButton';
import { useWide } from './layout';
import { MOTION } from './motion';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { space, TOUCH_TARGET } from './tokens';

const DIALOG_WIDTH = 480;
const TALL_HEIGHT = 580;

interface Props {
  open: boolean;
  onClose: () => void;
  /** Called once the sheet has gone and has given the focus back. */
  onClosed?: () => void;
  title: string;
  footer?: ReactNode;
  /** A fixed height and no padding, for children that scroll a list of their own. */
  tall?: boolean;
  children?: ReactNode;
}

/** Follows `open`, but stays true for as long as the sheet takes to leave. */
function useShown(open: boolean, slides: boolean, onClosed?: () => void): boolean {
  const [shown, setShown] = useState(open);
  if (shown !== open && (open || !slides)) setShown(open);

  useEffect(() => {
    if (open || !shown) return;
    const timer = setTimeout(() => setShown(false), MOTION.duration);
    return () => clearTimeout(timer);
  }, [open, shown]);

  const wasShown = useRef(false);
  const reportClosed = useEffectEvent(() => onClosed?.());
  useEffect(() => {
    if (wasShown.current && !shown) reportClosed();
    wasShown.current = shown;
  }, [shown]);

  return shown;
}

/** A bottom sheet on a phone, and a dialog in a wide window. */
export function Sheet({
  open,
  onClose,
  onClosed,
  title,
  footer,
  tall,
  children,
}: Props): ReactElement | null {
  const t = useCommonText();
  const wide = useWide();
  const still = useReducedMotion();
  const shown = useShown(open, !wide && !still, onClosed);
  if (!shown) return null;

  const height = tall ? TALL_HEIGHT : undefined;
  const top = wide ? space.md : 0;
  const content = (
    <>
      <View style={[styles.title, { marginTop: top }]}>
        <Text heading variant="heading" numberOfLines={2} style={styles.titleText}>
          {title}
        </Text>
      </View>
      {tall ? (
        <View style={styles.tall}>{children}</View>
      ) : (
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.padded}
        >
          {children}
        </ScrollView>
      )}
      {footer ? <View style={styles.padded}>{footer}</View> : null}
      {/* Last in order, so that the focus starts in the content. */}
      <View style={[styles.dismiss, { top }]}>
        <IconButton kind="plain" icon={XIcon} label={t('dismiss')} onPress={onClose} />
      </View>
    </>
  );

  return (
    <Overlay label={title} onClose={onClose}>
      {wide ? (
        <Dialog width={DIALOG_WIDTH} height={height} onClose={onClose}>
          {content}
        </Dialog>
      ) : (
        <Drawer open={open} height={height} onClose={onClose}>
          {content}
        </Drawer>
      )}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  title: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    marginBottom: space.xs,
    paddingLeft: space.lg + space.xs,
    paddingRight: TOUCH_TARGET + space.lg,
  },
  titleText: { fontSize: 19, lineHeight: 24 },
  dismiss: { position: 'absolute', right: space.md },
  tall: { flex: 1 },
  padded: {
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.lg,
  },
});
