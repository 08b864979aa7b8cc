import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AGENT_STATUSES } from '../../domain/agent';
import { useCommonText } from '../i18n';
import { changeStatus } from '../inbox/changeStatus';
import { useConnection, useSession } from '../sync';
import { Avatar, Segmented, space, STATUS_TONES, Text } from '../ui';
import { useText } from './i18n';

/** Who is signed in, and the switch for their status. */
export function Profile(): ReactElement {
  const t = useText();
  const common = useCommonText();
  const { agent, workspace } = useSession();
  const online = useConnection((connection) => connection.online);

  return (
    <View style={styles.profile}>
      <View style={styles.identity}>
        <Avatar seed={agent.id} size={72} />
        <Text heading variant="title" center numberOfLines={2} style={styles.name}>
          {agent.displayName}
        </Text>
        <Text variant="caption" color="quiet" center numberOfLines={2}>
          {common(`role.${agent.role}`)} · {workspace.name}
        </Text>
      </View>
      <Segmented
        label={t('status')}
        options={AGENT_STATUSES.map((value) => ({
          value,
          label: common(`status.${value}`),
          tone: STATUS_TONES[value],
        }))}
        value={agent.status}
        onChange={changeStatus}
        disabled={!online}
      />
      <Text variant="caption" color="quiet" center>
        {t(`statusHint.${agent.status}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  profile: { width: '100%', maxWidth: 420, alignSelf: 'center', gap: space.sm },
  identity: { alignItems: 'center', gap: 2, marginBottom: space.sm },
  name: { marginTop: space.sm },
});
