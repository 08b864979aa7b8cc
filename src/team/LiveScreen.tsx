import type { ReactElement } from 'react';
import type { Conversation } from '../../domain/conversation';
import { shortDuration } from '../i18n';
import { useInbox } from '../inbox/store';
import { useAgents, useServerNow, useSession } from '../sync';
import { Card, space, Strip } from '../ui';
import { Grid } from '../ui/Grid';
import { Tile } from '../ui/Tile';
import { CardsScreen } from './CardsScreen';
import { forSupervisors } from './forSupervisors';
import { useText } from './i18n';
import { byStatus, freeSlots, longestWaitMs } from './live';
import { LiveAgentRow } from './LiveAgentRow';
import { SweepWarning } from './SweepWarning';

function LongestWait({ waiting }: { waiting: Conversation[] }): ReactElement {
  const t = useText();
  const longest = longestWaitMs(waiting, useServerNow(1000));
  return (
    <Tile name={t('live.longestWait')} value={longest === null ? '–' : shortDuration(longest)} />
  );
}

function Live(): ReactElement {
  const t = useText();
  const workspace = useSession((session) => session.workspace);
  const waiting = useInbox((inbox) => inbox.waiting);
  const agents = byStatus(useAgents());
  const online = agents.filter(({ status }) => status === 'online').length;

  const strips = (
    <>
      <SweepWarning />
      {online === 0 && Boolean(waiting?.length) && (
        <Strip tone="warn" message={t('live.nobodyOnline')} />
      )}
    </>
  );

  return (
    <CardsScreen title={t('live.title')} strips={strips}>
      <Grid columns={2} gap={space.sm}>
        <Tile name={t('live.waiting')} value={String(waiting?.length ?? '–')} />
        <LongestWait waiting={waiting ?? []} />
        <Tile
          name={t('live.online')}
          value={t('live.share', { part: online, whole: agents.length })}
        />
        <Tile name={t('live.freeSlots')} value={String(freeSlots(agents, workspace))} />
      </Grid>
      <Card title={t('live.agents')}>
        {agents.map((agent) => (
          <LiveAgentRow key={agent.id} agent={agent} cap={workspace.maxConcurrentPerAgent} />
        ))}
      </Card>
    </CardsScreen>
  );
}

export const LiveScreen = forSupervisors(Live);
