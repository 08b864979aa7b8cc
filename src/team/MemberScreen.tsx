import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Agent, Role } from '../../domain/agent';
import { LIMITS } from '../../domain/limits';
import { DisplayName, supervises, updateAgent } from '../../domain/team';
import { authErrorText } from '../auth/authErrorText';
import { useCommonText } from '../i18n';
import { call, sendPasswordEmail, useAgents, useConnection, useSession } from '../sync';
import {
  Avatar,
  Card,
  Chip,
  confirm,
  ErrorState,
  Row,
  space,
  STATUS_TONES,
  Text,
  toast,
} from '../ui';
import { SavingField } from '../ui/SavingField';
import { useTask } from '../ui/useTask';
import { CardsScreen } from './CardsScreen';
import { forSupervisors } from './forSupervisors';
import { useText } from './i18n';
import { RoleCard } from './RoleCard';

interface Props {
  agent: Agent;
  isMe: boolean;
  isLastSupervisor: boolean;
  online: boolean;
}

function MemberRole({ agent, isMe, isLastSupervisor, online }: Props): ReactElement {
  const t = useText();
  const change = useTask(async (role: Role) => {
    const stepDown = {
      title: t('stepDownTitle'),
      message: t('stepDownMessage'),
      confirmLabel: t('stepDown'),
    };
    if (!isMe || (await confirm(stepDown))) await call(updateAgent, { agentId: agent.id, role });
  });

  return (
    <RoleCard
      value={agent.role}
      onChange={change.run}
      locked={isLastSupervisor || change.pending || !online}
      footer={isLastSupervisor ? t('lastSupervisor') : undefined}
    />
  );
}

function MemberAccount({ agent, isMe, isLastSupervisor, online }: Props): ReactElement {
  const t = useText();
  const { id: agentId, email, displayName: name } = agent;
  const setActive = useTask((active: boolean) => call(updateAgent, { agentId, active }));
  const sendLink = useTask(async () => {
    await sendPasswordEmail(email);
    toast(t('linkSent', { email }), { tone: 'good' });
  }, authErrorText);

  const deactivate = async (): Promise<void> => {
    const confirmed = await confirm({
      title: t('deactivateTitle', { name }),
      message: t(isMe ? 'deactivateSelf' : 'deactivateMessage'),
      confirmLabel: t('deactivate'),
      destructive: true,
    });
    if (confirmed) setActive.run(false);
  };

  return (
    <Card title={t('account')}>
      {agent.active && (
        <Row
          tone="accent"
          title={t('sendLink')}
          disabled={!online}
          pending={sendLink.pending}
          onPress={sendLink.run}
        />
      )}
      {!isLastSupervisor && (
        <Row
          disabled={!online}
          pending={setActive.pending}
          {...(agent.active
            ? { tone: 'bad', title: t('deactivate'), onPress: deactivate }
            : { tone: 'accent', title: t('restore'), onPress: () => setActive.run(true) })}
        />
      )}
    </Card>
  );
}

function Profile({ agent }: { agent: Agent }): ReactElement {
  const t = useText();
  const common = useCommonText();

  return (
    <View style={styles.profile}>
      <Avatar seed={agent.id} size={80} />
      <Text color="quiet" center selectable>
        {agent.email}
      </Text>
      {agent.active ? (
        <Chip dot tone={STATUS_TONES[agent.status]} label={common(`status.${agent.status}`)} />
      ) : (
        <Chip tone="bad" label={t('former')} />
      )}
    </View>
  );
}

function Member(): ReactElement {
  const t = useText();
  const { id: agentId } = useLocalSearchParams<{ id: string }>();
  const agents = useAgents();
  const isMe = useSession((session) => session.agentId === agentId);
  const online = useConnection((connection) => connection.online);

  const agent = agents.find(({ id }) => id === agentId);
  if (!agent) {
    return (
      <CardsScreen title={t('title')}>
        <ErrorState message={t('unknownAgent')} />
      </CardsScreen>
    );
  }

  const isLastSupervisor = supervises(agent) && agents.filter(supervises).length === 1;
  const member = { agent, isMe, isLastSupervisor, online };
  return (
    <CardsScreen key={agentId} title={agent.displayName}>
      <Profile agent={agent} />
      <SavingField
        label={t('name')}
        value={agent.displayName}
        schema={DisplayName}
        requirement={t('nameNeeded', { limit: LIMITS.displayName })}
        limit={LIMITS.displayName}
        readOnly={!online}
        onSave={(displayName) => call(updateAgent, { agentId, displayName })}
      />
      <MemberRole {...member} />
      <MemberAccount {...member} />
    </CardsScreen>
  );
}

export const MemberScreen = forSupervisors(Member);

const styles = StyleSheet.create({ profile: { alignItems: 'center', gap: space.sm } });
