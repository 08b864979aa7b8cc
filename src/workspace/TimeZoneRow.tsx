import { GlobeSimpleIcon } from 'phosphor-react-native/src/icons/GlobeSimple';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { updateWorkspace } from '../../domain/workspaceSettings';
import { useLanguage } from '../i18n';
import { call, serverNow } from '../sync';
import { ChoiceRow, EmptyState, Row, SearchField, Sheet, space } from '../ui';
import { useTask } from '../ui/useTask';
import { useText } from './i18n';
import { zoneFinder, zoneLabel } from './timeZones';

interface ListProps {
  current: string;
  onChoose: (timeZone: string) => void;
}

function ZoneList({ current, onChoose }: ListProps): ReactElement {
  const t = useText();
  const language = useLanguage();
  const [find] = useState(() => zoneFinder(current, language, serverNow()));
  const [query, setQuery] = useState('');
  const zones = find(query);

  return (
    <>
      <View style={styles.search}>
        <SearchField label={t('searchZones')} value={query} onChangeText={setQuery} />
      </View>
      {zones.length === 0 ? (
        <EmptyState icon={GlobeSimpleIcon} title={t('noZone')} message={t('noZoneHint')} />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.list}>
          {zones.map(({ id, name, clock }) => (
            <ChoiceRow
              key={id}
              title={zoneLabel(id)}
              subtitle={name}
              value={clock}
              selected={id === current}
              onPress={() => onChoose(id)}
            />
          ))}
        </ScrollView>
      )}
    </>
  );
}

export function TimeZoneRow({
  value,
  disabled,
}: {
  value: string;
  disabled: boolean;
}): ReactElement {
  const t = useText();
  const [open, setOpen] = useState(false);
  const saving = useTask((timeZone: string) => call(updateWorkspace, { timeZone }));

  return (
    <>
      <Row
        title={t('timeZone')}
        value={zoneLabel(value)}
        disabled={disabled}
        pending={saving.pending}
        onPress={() => setOpen(true)}
      />
      <Sheet tall open={open} onClose={() => setOpen(false)} title={t('timeZone')}>
        <ZoneList
          current={value}
          onChoose={(timeZone) => {
            setOpen(false);
            if (timeZone !== value) saving.run(timeZone);
          }}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  list: { padding: space.sm },
});
