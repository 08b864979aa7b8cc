import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChannelSettings } from '../../domain/channels';
import { readableOn } from '../../domain/readableColor';
import { radius, space, Text } from '../ui';
import { palettes } from '../ui/tokens';
import { useText } from './i18n';

type Props = Omit<ChannelSettings<'web'>, 'allowedOrigins'>;

export function WidgetPreview({ title, greeting, color }: Props): ReactElement {
  const t = useText();
  const filled = { backgroundColor: color, color: readableOn(color) };

  return (
    <View accessible role="img" aria-label={t('preview')} style={styles.panel}>
      <Text variant="heading" style={[styles.title, filled]}>
        {title}
      </Text>
      <View style={styles.thread}>
        <Text style={[styles.bubble, styles.greeting]}>{greeting}</Text>
        <Text style={[styles.bubble, styles.question, filled]}>{t('sampleQuestion')}</Text>
      </View>
    </View>
  );
}

// The widget is light, whatever the app's theme.
const { panel, raised, line, ink } = palettes.light;

const styles = StyleSheet.create({
  panel: {
    width: '100%',
    maxWidth: 390,
    alignSelf: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: line,
    borderRadius: radius.lg,
    backgroundColor: panel,
  },
  title: { padding: space.lg },
  thread: { gap: space.sm, padding: space.md },
  bubble: {
    maxWidth: '84%',
    overflow: 'hidden',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
  },
  greeting: { alignSelf: 'flex-start', backgroundColor: raised, color: ink },
  question: { alignSelf: 'flex-end' },
});
