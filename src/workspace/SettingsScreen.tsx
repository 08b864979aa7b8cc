import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';
import { LIMITS } from '../../domain/limits';
import { SETTING_LIMITS, updateWorkspace, WorkspaceSettings } from '../../domain/workspaceSettings';
import { BlockedCustomersCard } from '../customer/BlockedCustomersCard';
import { call, useConnection, useSession } from '../sync';
import { CardsScreen } from '../team/CardsScreen';
import { forSupervisors } from '../team/forSupervisors';
import { Card, space, SwitchRow } from '../ui';
import { SavingField } from '../ui/SavingField';
import { useTask } from '../ui/useTask';
import { HoursCard } from './HoursCard';
import { useText } from './i18n';

const settings = WorkspaceSettings.entries;

const AwayMessage = v.pipe(
  v.string(),
  v.transform((typed) => typed.trim() || null),
  settings.awayMessage,
);

interface NumberProps {
  setting: 'maxConcurrentPerAgent' | 'handoverMinutes';
  label: string;
  hint: string;
  readOnly: boolean;
}

function NumberSetting({ setting, ...field }: NumberProps): ReactElement {
  const t = useText();
  const value = useSession((session) => session.workspace[setting]);

  return (
    <SavingField
      {...field}
      inputMode="numeric"
      returnKeyType="done"
      value={String(value)}
      schema={v.pipe(
        v.string(),
        v.normalize('NFKC'),
        v.trim(),
        v.digits(),
        v.toNumber(),
        settings[setting],
      )}
      requirement={t('numberNeeded', { most: SETTING_LIMITS[setting] })}
      onSave={(amount) => call(updateWorkspace, { [setting]: amount })}
    />
  );
}

function Settings(): ReactElement {
  const t = useText();
  const workspace = useSession((session) => session.workspace);
  const online = useConnection((connection) => connection.online);
  const assigning = useTask((autoAssign: boolean) => call(updateWorkspace, { autoAssign }));

  return (
    <CardsScreen title={t('title')}>
      <Card title={t('general')} padded>
        <SavingField
          label={t('name')}
          hint={t('nameHint', { code: workspace.code })}
          value={workspace.name}
          schema={settings.name}
          requirement={t('nameNeeded', { limit: LIMITS.displayName })}
          limit={LIMITS.displayName}
          readOnly={!online}
          onSave={(name) => call(updateWorkspace, { name })}
        />
      </Card>
      <Card title={t('routing')}>
        <SwitchRow
          title={t('autoAssign')}
          subtitle={t('autoAssignHint')}
          value={workspace.autoAssign}
          disabled={!online || assigning.pending}
          onChange={assigning.run}
        />
        <View style={styles.fields}>
          <NumberSetting
            setting="maxConcurrentPerAgent"
            label={t('cap')}
            hint={t('capHint')}
            readOnly={!online}
          />
          <NumberSetting
            setting="handoverMinutes"
            label={t('handover')}
            hint={t('handoverHint')}
            readOnly={!online}
          />
        </View>
      </Card>
      <HoursCard workspace={workspace} online={online} />
      {workspace.businessHours && (
        <Card padded>
          <SavingField
            multiline
            label={t('awayMessage')}
            hint={t('awayHint')}
            value={workspace.awayMessage ?? ''}
            schema={AwayMessage}
            requirement={t('awayTooLong', { limit: SETTING_LIMITS.awayMessage })}
            limit={SETTING_LIMITS.awayMessage}
            readOnly={!online}
            onSave={(awayMessage) => call(updateWorkspace, { awayMessage })}
          />
        </Card>
      )}
      <BlockedCustomersCard />
    </CardsScreen>
  );
}

export const SettingsScreen = forSupervisors(Settings);

const styles = StyleSheet.create({
  fields: { gap: space.lg, padding: space.lg, paddingTop: space.sm },
});
