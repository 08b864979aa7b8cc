import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { use, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCommonText } from '../i18n';
import { IconButton } from './IconButton';
import { PaneContext } from './layout';
import { Text } from './Text';
import { themedStyles } from './theme';
import { space } from './tokens';

interface Props {
  title: string;
  subtitle?: ReactNode;
  leading?: ReactNode;
  actions?: ReactNode;
  /** A second row, such as segments or a search field. */
  children?: ReactNode;
}

export function Header({ title, subtitle, leading, actions, children }: Props): ReactElement {
  const styles = useStyles();
  const t = useCommonText();
  const { top } = useSafeAreaInsets();
  const { onBack } = use(PaneContext);

  return (
    <View style={[styles.header, { paddingTop: top }]}>
      <View style={[styles.bar, onBack && styles.barWithBack]}>
        {onBack && <IconButton icon={CaretLeftIcon} label={t('back')} onPress={onBack} />}
        {leading}
        <View style={styles.titles}>
          <Text heading variant={onBack || subtitle ? 'heading' : 'title'} numberOfLines={1}>
            {title}
          </Text>
          {typeof subtitle === 'string' ? (
            <Text variant="caption" color="quiet" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : (
            subtitle
          )}
        </View>
        {actions ? <View style={styles.actions}>{actions}</View> : null}
      </View>
      {children ? <View style={styles.below}>{children}</View> : null}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  header: { backgroundColor: colors.panel, borderBottomWidth: 1, borderBottomColor: colors.line },
  bar: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.md,
    paddingVertical: space.sm,
  },
  barWithBack: { paddingLeft: space.sm, paddingRight: space.sm },
  titles: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  below: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.md },
}));
