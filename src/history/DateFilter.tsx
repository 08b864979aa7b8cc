import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shortDate } from '../i18n';
import { useServerNow } from '../sync';
import { Button, Card, FilterChip, Sheet, space, Text } from '../ui';
import { DayField } from './DayField';
import { isDay, lastDays, startOfDay, type DayRange } from './filters';
import { useText } from './i18n';

const PRESET_DAYS = [1, 7, 30];

interface Props extends Partial<DayRange> {
  onChange: (range: Partial<DayRange>) => void;
}

export function DateFilter({ from, to, onChange }: Props): ReactElement {
  const t = useText();
  const now = useServerNow();
  const [open, setOpen] = useState(false);
  const [edits, setEdits] = useState<Partial<DayRange>>({});

  const week = lastDays(7, now);
  const draft = { from: from ?? week.from, to: to ?? week.to, ...edits };
  const complete = isDay(draft.from) && isDay(draft.to);
  const backwards = complete && draft.from > draft.to;

  const ends = [...new Set([from, to])].map((day) => (day ? shortDate(startOfDay(day), now) : ''));
  const range = ends.join(' – ').trim();

  function apply(chosen: Partial<DayRange>): void {
    setOpen(false);
    setEdits({});
    onChange(chosen);
  }

  return (
    <>
      <FilterChip
        label={range || t('dates')}
        accessibilityLabel={t('filter', { name: t('dates'), value: range || t('anyTime') })}
        selected={range !== ''}
        onPress={() => setOpen(true)}
      />
      <Sheet
        open={open}
        onClose={() => setOpen(false)}
        title={t('dates')}
        footer={
          <Button
            label={t('apply')}
            disabled={!complete || backwards}
            onPress={() => apply(draft)}
          />
        }
      >
        <View style={styles.presets}>
          <FilterChip
            label={t('anyTime')}
            selected={range === ''}
            onPress={() => apply({ from: undefined, to: undefined })}
          />
          {PRESET_DAYS.map((days) => {
            const preset = lastDays(days, now);
            return (
              <FilterChip
                key={days}
                label={days === 1 ? t('today') : t('lastDays', { days })}
                selected={preset.from === from && preset.to === to}
                onPress={() => apply(preset)}
              />
            );
          })}
        </View>
        <Card>
          {(['from', 'to'] as const).map((end) => (
            <DayField
              key={end}
              label={t(end)}
              day={draft[end]}
              onChange={(day) => setEdits({ ...edits, [end]: day })}
            />
          ))}
        </Card>
        {backwards && (
          <Text role="alert" variant="caption" color="bad">
            {t('backwards')}
          </Text>
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
