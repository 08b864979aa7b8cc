import { useState, type ReactElement } from 'react';
import type { Workspace } from '../../domain/workspace';
import { updateWorkspace } from '../../domain/workspaceSettings';
import { weekdayName } from '../i18n/weekdays';
import { call } from '../sync';
import { Card, confirm, Row, SwitchRow } from '../ui';
import { useTask } from '../ui/useTask';
import { DayHoursSheet } from './DayHoursSheet';
import { hoursLabel, USUAL_WEEK, type Week } from './hours';
import { useText } from './i18n';
import { TimeZoneRow } from './TimeZoneRow';

export function HoursCard({
  workspace,
  online,
}: {
  workspace: Workspace;
  online: boolean;
}): ReactElement {
  const t = useText();
  const [editing, setEditing] = useState<{ weekday: number; open: boolean }>();
  const week = workspace.businessHours;
  const saving = useTask((businessHours: Week | null) => call(updateWorkspace, { businessHours }));

  const setAlwaysOpen = async (alwaysOpen: boolean): Promise<void> => {
    if (!alwaysOpen) return saving.run(USUAL_WEEK);
    const question = { title: t('alwaysOpenTitle'), message: t('alwaysOpenMessage') };
    if (await confirm({ ...question, confirmLabel: t('remove') })) saving.run(null);
  };

  return (
    <>
      <Card title={t('hours')} footer={t('timeZoneHint')}>
        <TimeZoneRow value={workspace.timeZone} disabled={!online} />
        <SwitchRow
          title={t('alwaysOpen')}
          value={week === null}
          disabled={!online || saving.pending}
          onChange={setAlwaysOpen}
        />
        {week?.map((hours, weekday) => (
          <Row
            key={weekday}
            title={weekdayName(weekday, 'long')}
            value={hoursLabel(hours)}
            disabled={!online}
            onPress={() => setEditing({ weekday, open: true })}
          />
        ))}
      </Card>
      {week && editing && (
        <DayHoursSheet
          key={editing.weekday}
          week={week}
          {...editing}
          onClose={() => setEditing({ ...editing, open: false })}
          onClosed={() => setEditing(undefined)}
        />
      )}
    </>
  );
}
