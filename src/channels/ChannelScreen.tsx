import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import * as v from 'valibot';
import { ChannelRecord } from '../../domain/channels';
import { Channel } from '../../domain/fields';
import { paths } from '../../domain/paths';
import { useLiveRecord, useSession } from '../sync';
import { CardsScreen } from '../team/CardsScreen';
import { forSupervisors } from '../team/forSupervisors';
import { ErrorState, Loading } from '../ui';
import { ChannelEditor } from './ChannelEditor';
import { useText } from './i18n';

function LiveChannel({ channel }: { channel: Channel }): ReactElement {
  const t = useText();
  const workspaceId = useSession((session) => session.workspaceId);
  const live = useLiveRecord(ChannelRecord, paths.channel(workspaceId, channel));
  if (live.status === 'ready') return <ChannelEditor channel={channel} record={live.data} />;

  return (
    <CardsScreen title={t(`name.${channel}`)}>
      {live.error ? <ErrorState error={live.error} onRetry={live.retry} /> : <Loading />}
    </CardsScreen>
  );
}

function RoutedChannel(): ReactElement {
  const { channel } = useLocalSearchParams();
  if (!v.is(Channel, channel)) return <Redirect href="/channels" />;
  return <LiveChannel key={channel} channel={channel} />;
}

export const ChannelScreen = forSupervisors(RoutedChannel);
