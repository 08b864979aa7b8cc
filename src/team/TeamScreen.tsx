import { router } from 'expo-router';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactElement } from 'react';
import type { Agent } from '../../domain/agent';
import { supervises } from '../../domain/team';
import { useCommonText } from '../i18n';
import { useAgents, useSession } from '../sync';
import { Avatar, Card, Chip, IconButton, Row, Text } from '../ui';
import { CardsScreen } from './CardsScreen';
import { forSupervisors } from './forSupervisors';
import { useText } from './i18n';

function MemberRow({ agent }: { agent: Agent }): ReactElement {
  const t = useText();
  const common = useCommonText();
  const isMe = useSession((session) => session.agentId === agent.id);

  return (
    <Row
      title={isMe ? t('you', { name: agent.displayName }) : agent.displayName}
      subtitle={
        <Text variant="caption" color="quiet" numberOfLines={1}>
          {agent.email}
        </Text>
      }
      leading={<Avatar seed={agent.id} size={40} />}
      trailing={supervises(agent) && <Chip tone="accent" label={common('role.supervisor')} />}
      onPress={() => router.navigate(`/team/${agent.id}`)}
    />
  );
}

function Members({ title, agents }: { title: string; agents: Agent[] }): ReactElement | null {
  if (agents.length === 0) return null;
  return (
    <Card title={title}>
      {agents.map((agent) => (
        <MemberRow key={agent.id} agent={agent} />
      ))}
    </Card>
  );
}

function Team(): ReactElement {
  const t = useText();
  const agents = useAgents();

  return (
    <CardsScreen
      title={t('title')}
      actions={
        <IconButton
          kind="primary"
          icon={PlusIcon}
          label={t('invite')}
          onPress={() => router.navigate('/team/invite')}
        />
      }
    >
      <Members title={t('members')} agents={agents.filter(({ active }) => active)} />
      <Members title={t('former')} agents={agents.filter(({ active }) => !active)} />
      <Card>
        <Row
          icon={ClockCounterClockwiseIcon}
          title={t('activity.title')}
          subtitle={t('activity.subtitle')}
          onPress={() => router.navigate('/team/activity')}
        />
      </Card>
    </CardsScreen>
  );
}

export const TeamScreen = forSupervisors(Team);
