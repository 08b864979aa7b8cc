import { Image } from 'expo-image';
import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Channel } from '../../domain/fields';
import { ChannelIcon } from './ChannelIcon';
import { faceSvg } from './face';
import { SvgPicture } from './SvgPicture';
import { themedStyles, useTheme } from './theme';
import { radius } from './tokens';

interface Props {
  seed: string;
  /** A photo, which covers the drawn face once it loads. */
  uri?: string | null;
  size?: number;
  channel?: Channel;
}

export const Avatar = memo(function Avatar({ seed, uri, size = 44, channel }: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const face = useMemo(() => faceSvg(seed), [seed]);

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <View style={styles.disc}>
        <SvgPicture svg={face} size={size} />
        {uri ? (
          <Image source={uri} recyclingKey={uri} alt="" style={StyleSheet.absoluteFill} />
        ) : null}
      </View>
      {channel && (
        <View style={[styles.channel, { backgroundColor: colors[channel] }]}>
          <ChannelIcon channel={channel} size={12} color="onAccent" />
        </View>
      )}
    </View>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  disc: { flex: 1, overflow: 'hidden', borderRadius: radius.full, backgroundColor: colors.raised },
  channel: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    padding: 3,
    borderWidth: 2,
    borderColor: colors.page,
    borderRadius: radius.full,
  },
}));
