import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasRoom, type Agent } from '../../domain/agent';
import { useSession } from '../sync';
import { Avatar, ChoiceRow, LoadBar } from '../ui';
import { useText } from './i18n';

interface Props {
  agent: Agent;
  selected: boolean;
  onPress: () => void;
}

export function TargetRow({ agent, selected, onPress }: Props): ReactElement {
  const t = useText();
  const workspace = useSession((session) => session.workspace);
  const cap = workspace.maxConcurrentPerAgent;
  const full = !hasRoom(agent, workspace);
  const load = full ? t('atCapacity') : t('load', { load: agent.activeCount, cap });

  return (
    <ChoiceRow
      title={agent.displayName}
      leading={<Avatar seed={agent.id} size={40} />}
      subtitle={
        <View aria-hidden style={styles.bar}>
          <LoadBar value={agent.activeCount} max={cap} label={load} />
        </View>
      }
      value={load}
      selected={selected}
      disabled={full}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ bar: { maxWidth: 140 } });
