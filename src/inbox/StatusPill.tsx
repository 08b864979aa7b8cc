import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AGENT_STATUSES } from '../../domain/agent';
import { useCommonText } from '../i18n';
import { useSession } from '../sync';
import { Chip, choose, radius, STATUS_TONES, TOUCH_TARGET, Touchable } from '../ui';
import { changeStatus } from './changeStatus';
import { useText } from './i18n';

export function StatusPill(): ReactElement {
  const t = useText();
  const common = useCommonText();
  const { agent, workspace } = useSession();
  const load = t('load', { load: agent.activeCount, cap: workspace.maxConcurrentPerAgent });
  const status = `${common(`status.${agent.status}`)} · ${load}`;

  async function pick(): Promise<void> {
    const picked = await choose({
      title: t('status.title'),
      selected: agent.status,
      options: AGENT_STATUSES.map((value) => ({ value, label: common(`status.${value}`) })),
    });
    if (picked) await changeStatus(picked);
  }

  return (
    <Touchable label={t('status.change', { status })} onPress={pick} style={styles.target}>
      <Chip dot label={status} tone={STATUS_TONES[agent.status]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: 'transparent',
  },
});
