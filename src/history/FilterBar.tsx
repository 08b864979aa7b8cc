import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CHANNELS } from '../../domain/fields';
import { useCommonText } from '../i18n';
import { useAgents, useSession } from '../sync';
import { TagFilter } from '../tags';
import { choose, FilterChip, space } from '../ui';
import { DateFilter } from './DateFilter';
import type { HistoryFilters } from './filters';
import { useText } from './i18n';

interface OneOfProps<Value> {
  name: string;
  /** What the filter is called while it lets everything through. */
  any: string;
  options: { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

function OneOf<Value>({ name, any, options, value, onChange }: OneOfProps<Value>): ReactElement {
  const t = useText();
  const label = options.find((option) => option.value === value)?.label;

  async function pick(): Promise<void> {
    const picked = await choose<Value | null>({
      title: name,
      selected: value ?? null,
      options: [{ value: null, label: any }, ...options],
    });
    if (picked !== undefined) onChange(picked ?? undefined);
  }

  return (
    <FilterChip
      label={label ?? name}
      accessibilityLabel={t('filter', { name, value: label ?? any })}
      selected={value !== undefined}
      onPress={pick}
    />
  );
}

interface Props {
  filters: HistoryFilters;
  onChange: (changes: HistoryFilters) => void;
}

export function FilterBar({ filters, onChange }: Props): ReactElement {
  const t = useText();
  const common = useCommonText();
  const agents = useAgents();
  const isSupervisor = useSession((session) => session.isSupervisor);

  return (
    <View style={styles.bar}>
      <DateFilter from={filters.from} to={filters.to} onChange={onChange} />
      <OneOf
        name={t('channel')}
        any={t('allChannels')}
        options={CHANNELS.map((value) => ({ value, label: common(`channel.${value}`) }))}
        value={filters.channel}
        onChange={(channel) => onChange({ channel })}
      />
      {isSupervisor && (
        <OneOf
          name={t('agent')}
          any={t('allAgents')}
          options={agents.map(({ id, displayName }) => ({ value: id, label: displayName }))}
          value={filters.agent}
          onChange={(agent) => onChange({ agent })}
        />
      )}
      <TagFilter value={filters.tag} onChange={(tag) => onChange({ tag })} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
