import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Presence, type Agent } from '../../domain/agent';
import { MINUTE_MS } from '../../domain/limits';
import { paths } from '../../domain/paths';
import { updateAgent } from '../../domain/team';
import { timeAgo, useCommonText } from '../i18n';
import { call, useLiveRecord, useServerNow } from '../sync';
import { Avatar, Chip, choose, LoadBar, Row, space, STATUS_TONES, Text } from '../ui';
import { useTask } from '../ui/useTask';
import { useText } from './i18n';

// An app in front reports once a minute.
const PRESENT_FOR_MS = 2 * MINUTE_MS;

function LastSeen({ agent }: { agent: Agent }): ReactElement | null {
  const t = useText();
  const now = useServerNow();
  const presence = useLiveRecord(Presence, paths.presence(agent.workspaceId, agent.id));
  if (presence.status !== 'ready') return null;

  const since = (seenAt: Date): string =>
    now.getTime() - seenAt.getTime() < PRESENT_FOR_MS
      ? t('live.seenNow')
      : t('live.seen', { when: timeAgo(seenAt, now) });
  return (
    <Text variant="caption" color="quiet">
      {presence.data ? since(presence.data.seenAt) : t('live.neverSeen')}
    </Text>
  );
}

export function LiveAgentRow({ agent, cap }: { agent: Agent; cap: number }): ReactElement {
  const t = useText();
  const common = useCommonText();
  const { id: agentId, displayName: name, status, activeCount } = agent;
  const setOffline = useTask((handOver: boolean) =>
    call(updateAgent, { agentId, status: 'offline', handOver }),
  );

  const offerActions = async (): Promise<void> => {
    const offered = {
      setOffline: status !== 'offline',
      setOfflineAndHandOver: activeCount > 0,
      manage: true,
    };
    const options = (['setOffline', 'setOfflineAndHandOver', 'manage'] as const)
      .filter((value) => offered[value])
      .map((value) => ({ value, label: t(`live.${value}`) }));
    const action = options.length > 1 ? await choose({ title: name, options }) : 'manage';
    if (action === 'manage') router.navigate(`/team/${agentId}`);
    else if (action) setOffline.run(action === 'setOfflineAndHandOver');
  };

  return (
    <Row
      title={name}
      subtitle={
        <View style={styles.state}>
          <Chip dot tone={STATUS_TONES[status]} label={common(`status.${status}`)} />
          <LastSeen agent={agent} />
        </View>
      }
      leading={<Avatar seed={agentId} size={40} />}
      trailing={
        <View style={styles.load}>
          <Text variant="caption" color="quiet" style={styles.count}>
            {t('live.share', { part: activeCount, whole: cap })}
          </Text>
          <LoadBar value={activeCount} max={cap} label={t('live.load', { name })} />
        </View>
      }
      chevron={false}
      pending={setOffline.pending}
      onPress={offerActions}
    />
  );
}

const styles = StyleSheet.create({
  state: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  load: { minWidth: 48 },
  count: { textAlign: 'right' },
});
