import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { FunnelSimpleIcon } from 'phosphor-react-native/src/icons/FunnelSimple';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CHANNELS } from '../../domain/fields';
import { useCommonText } from '../i18n';
import { useAgents } from '../sync';
import { choose, FilterChip, IconButton, Segmented, space, Text } from '../ui';
import { useText } from './i18n';
import { periodLabel } from './labels';
import { PERIOD_LENGTHS } from './period';
import type { ReportView } from './useReportView';

const EVERYTHING = 'all';

export function ReportFilters({ view }: { view: ReportView }): ReactElement {
  const t = useText();
  const common = useCommonText();
  const agents = useAgents();
  const { period, today, scope, scopeName } = view;

  const chooseScope = async (): Promise<void> => {
    const chosen = await choose({
      title: t('show'),
      selected: scope.agentId ?? scope.channel ?? EVERYTHING,
      options: [
        { value: EVERYTHING, label: t('everything') },
        ...CHANNELS.map((channel) => ({ value: channel, label: common(`channel.${channel}`) })),
        ...agents.map(({ id, displayName }) => ({ value: id, label: displayName })),
      ],
    });
    if (chosen) view.narrowTo(chosen === EVERYTHING ? undefined : chosen);
  };

  return (
    <View style={styles.filters}>
      <View style={styles.group}>
        <Segmented
          label={t('period')}
          options={PERIOD_LENGTHS.map((days) => ({
            value: days,
            label: days === 1 ? t('oneDay') : t('days', { days }),
          }))}
          value={period.length}
          onChange={view.setLength}
        />
      </View>
      <View style={[styles.group, styles.row]}>
        <IconButton
          kind="plain"
          icon={CaretLeftIcon}
          label={t('earlier')}
          onPress={() => view.step(-1)}
        />
        <Text variant="label" center aria-live="polite" style={styles.dates}>
          {periodLabel(period, today)}
        </Text>
        <IconButton
          kind="plain"
          icon={CaretRightIcon}
          label={t('later')}
          disabled={period.last === today}
          onPress={() => view.step(1)}
        />
        <View style={styles.scope}>
          <FilterChip
            icon={FunnelSimpleIcon}
            label={scopeName ?? t('all')}
            accessibilityLabel={`${t('show')}: ${scopeName ?? t('everything')}`}
            selected={scopeName !== undefined}
            onPress={() => void chooseScope()}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg, rowGap: space.xs },
  group: { flexGrow: 1, flexShrink: 1, flexBasis: 320 },
  row: { flexDirection: 'row', alignItems: 'center' },
  dates: { flexShrink: 1 },
  scope: { maxWidth: '40%', marginLeft: 'auto' },
});
