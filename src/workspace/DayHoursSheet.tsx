import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { updateWorkspace } from '../../domain/workspaceSettings';
import { useCommonText } from '../i18n';
import { weekdayName } from '../i18n/weekdays';
import { call } from '../sync';
import { Button, Card, FilterChip, Sheet, space, SwitchRow, Text } from '../ui';
import { useTask } from '../ui/useTask';
import { hoursLabel, USUAL_DAY, type Week } from './hours';
import { useText } from './i18n';
import { TimeRow } from './TimeRow';

interface Props {
  week: Week;
  weekday: number;
  open: boolean;
  onClose: () => void;
  onClosed: () => void;
}

/** Edits one day's hours, and gives the same to any other days that are ticked. */
export function DayHoursSheet({ week, weekday, ...sheet }: Props): ReactElement {
  const t = useText();
  const common = useCommonText();
  const [isOpenDay, setOpenDay] = useState(Boolean(week[weekday]));
  const [times, setTimes] = useState(week[weekday] ?? USUAL_DAY);
  const [ticked, setTicked] = useState(week.map((_, day) => day === weekday));

  const hours = isOpenDay ? times : null;
  const saving = useTask(async () => {
    const businessHours = week.map((before, day) => (ticked[day] ? hours : before));
    await call(updateWorkspace, { businessHours });
    sheet.onClose();
  });

  return (
    <Sheet
      {...sheet}
      title={weekdayName(weekday, 'long')}
      footer={
        <Button
          label={common('save')}
          disabled={!ticked.includes(true)}
          pending={saving.pending}
          onPress={saving.run}
        />
      }
    >
      <Card>
        <SwitchRow
          title={t('open')}
          subtitle={hoursLabel(hours)}
          value={isOpenDay}
          onChange={setOpenDay}
        />
        {isOpenDay &&
          (['opens', 'closes'] as const).map((edge) => (
            <TimeRow
              key={edge}
              label={t(edge)}
              minuteOfDay={times[edge]}
              onChange={(minute) => setTimes({ ...times, [edge]: minute })}
            />
          ))}
      </Card>
      <View role="group" aria-label={t('applyTo')}>
        <Text variant="label" color="quiet">
          {t('applyTo')}
        </Text>
        <View style={styles.days}>
          {ticked.map((selected, day) => (
            <FilterChip
              key={day}
              label={weekdayName(day, 'short')}
              selected={selected}
              onPress={() => setTicked(ticked.map((was, other) => (other === day ? !was : was)))}
            />
          ))}
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
