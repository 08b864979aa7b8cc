import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ChannelRecord } from '../../domain/channels';
import type { Channel } from '../../domain/fields';
import { paths } from '../../domain/paths';
import { failureText } from '../delivery/i18n';
import { timeAgo } from '../i18n';
import { useLiveQuery, useServerNow, useSession } from '../sync';
import { CardsScreen } from '../team/CardsScreen';
import { forSupervisors } from '../team/forSupervisors';
import { Card, ChannelIcon, Chip, ErrorState, Loading, Row } from '../ui';
import { useText } from './i18n';
import { standingOf } from './standing';

const ORDER: Channel[] = ['web', 'wechat', 'qq', 'app'];
const TONES = { notSetUp: 'neutral', off: 'neutral', on: 'good', trouble: 'warn' } as const;

function ChannelRow({
  channel,
  record,
}: {
  channel: Channel;
  record?: ChannelRecord;
}): ReactElement {
  const t = useText();
  const now = useServerNow();
  const { state, failure } = standingOf(record);

  function summary(): string {
    if (!record) return t(`pitch.${channel}`);
    if (failure) return failureText(failure, channel);
    if (!record.lastMessageAt) return t('noMessages');
    return t('lastMessageAgo', { ago: timeAgo(record.lastMessageAt, now) });
  }

  return (
    <Row
      title={t(`name.${channel}`)}
      subtitle={summary()}
      leading={<ChannelIcon channel={channel} size={26} />}
      trailing={<Chip label={t(`standing.${state}`)} tone={TONES[state]} dot={state === 'on'} />}
      onPress={() => router.navigate({ pathname: '/channels/[channel]', params: { channel } })}
    />
  );
}

function Channels(): ReactElement {
  const t = useText();
  const workspaceId = useSession((session) => session.workspaceId);
  const { data, error, retry } = useLiveQuery(ChannelRecord, { path: paths.channels(workspaceId) });

  return (
    <CardsScreen title={t('title')}>
      {!data && (error ? <ErrorState error={error} onRetry={retry} /> : <Loading />)}
      {data && (
        <Card footer={t('about')}>
          {ORDER.map((channel) => (
            <ChannelRow
              key={channel}
              channel={channel}
              record={data.find((record) => record.channel === channel)}
            />
          ))}
        </Card>
      )}
    </CardsScreen>
  );
}

export const ChannelsScreen = forSupervisors(Channels);
