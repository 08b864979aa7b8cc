import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import * as v from 'valibot';
import { AUDIT_EVENT_TYPES, WorkspaceEvent } from '../../domain/event';
import { paths } from '../../domain/paths';
import { dateTime } from '../i18n';
import { useAgentName, useLiveQuery, useSession } from '../sync';
import { Avatar, Button, Card, ErrorState, Loading, Row } from '../ui';
import { CardsScreen } from './CardsScreen';
import { forSupervisors } from './forSupervisors';
import { useText } from './i18n';

const PAGE_SIZE = 50;

const AuditEvent = v.object({ ...WorkspaceEvent.entries, type: v.picklist(AUDIT_EVENT_TYPES) });
type AuditEvent = v.InferOutput<typeof AuditEvent>;

function ActivityRow({ event }: { event: AuditEvent }): ReactElement {
  const t = useText();
  const actor = useAgentName(event.actorId) ?? t('activity.operator');
  const agent = useAgentName(event.agentId);
  const customerId = event.type === 'customerErased' ? null : event.customerId;

  return (
    <Row
      title={t(`activity.${event.type}`, { actor, agent })}
      subtitle={dateTime(event.at)}
      leading={<Avatar seed={event.actorId ?? event.agentId ?? event.id} size={32} />}
      onPress={customerId ? () => router.navigate(`/customer/${customerId}`) : undefined}
    />
  );
}

function Activity(): ReactElement {
  const t = useText();
  const workspaceId = useSession((session) => session.workspaceId);
  const [limit, setLimit] = useState(PAGE_SIZE);
  const live = useLiveQuery(AuditEvent, {
    path: paths.events(workspaceId),
    where: [['type', 'in', AUDIT_EVENT_TYPES]],
    orderBy: [['at', 'desc']],
    limit,
  });
  // The rows stay on screen while a longer list loads.
  const [events, setEvents] = useState(live.data);
  if (live.data && live.data !== events) setEvents(live.data);
  const loading = live.status === 'loading';

  return (
    <CardsScreen title={t('activity.title')}>
      {events && (
        <Card>
          {events.map((event) => (
            <ActivityRow key={event.id} event={event} />
          ))}
        </Card>
      )}
      {loading && <Loading />}
      {live.error && <ErrorState error={live.error} onRetry={live.retry} />}
      {live.data?.length === limit && (
        <Button
          kind="secondary"
          label={t('activity.older')}
          onPress={() => setLimit(limit + PAGE_SIZE)}
        />
      )}
    </CardsScreen>
  );
}

export const ActivityScreen = forSupervisors(Activity);
