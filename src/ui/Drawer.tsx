import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MOTION } from './motion';
import { Scrim } from './Scrim';
import { themedStyles } from './theme';
import { radius, space } from './tokens';

const HANDLE_HEIGHT = 20;

interface Props {
  open: boolean;
  height?: number;
  onClose: () => void;
  children: ReactNode;
}

function Handle(): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.handle}>
      <View style={styles.grip} />
    </View>
  );
}

/** A panel that slides up from the bottom of an overlay. */
export function Drawer({ open, height, onClose, children }: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheet = useRef<BottomSheet>(null);
  const [room, setRoom] = useState(useWindowDimensions().height);
  const maxHeight = room - insets.top - HANDLE_HEIGHT - space.xl;

  const index = useSharedValue(-1);
  const fade = useAnimatedStyle(() => ({ opacity: index.value + 1 }));

  useEffect(() => {
    if (open) return;
    const closing = sheet.current;
    closing?.close();
    return () => closing?.expand();
  }, [open]);

  return (
    <View style={styles.room} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}>
      <Animated.View style={[StyleSheet.absoluteFill, fade]}>
        <Scrim onPress={onClose} />
      </Animated.View>
      <BottomSheet
        ref={sheet}
        animatedIndex={index}
        animationConfigs={MOTION}
        enablePanDownToClose
        enableContentPanningGesture={false}
        onClose={open ? onClose : undefined}
        handleComponent={Handle}
        backgroundComponent={null}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        style={styles.sheet}
      >
        <BottomSheetView>
          <View style={{ height, maxHeight, paddingBottom: insets.bottom }}>{children}</View>
        </BottomSheetView>
      </BottomSheet>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  room: { flex: 1 },
  sheet: {
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.panel,
  },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  grip: { width: 36, height: 4, borderRadius: radius.full, backgroundColor: colors.quiet },
}));
