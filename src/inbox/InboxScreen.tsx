import type { ListRenderItem } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import type { Conversation } from '../../domain/conversation';
import { useViewParams } from '../navigation';
import { SearchMessagesRow } from '../search';
import { useSession } from '../sync';
import { Header, Screen, Segmented } from '../ui';
import { ConversationList } from './ConversationList';
import { EmptyInbox } from './EmptyInbox';
import { useText } from './i18n';
import { InboxRow } from './InboxRow';
import { InboxStrips } from './InboxStrips';
import { useQueueShortcuts } from './shortcuts';
import { StatusPill } from './StatusPill';
import { SEGMENTS, useInbox } from './store';
import { useNameSearch } from './useNameSearch';

const renderRow: ListRenderItem<Conversation> = ({ item }) => <InboxRow conversation={item} />;

export function InboxScreen(): ReactElement {
  const t = useText();
  const inbox = useInbox();
  const isSupervisor = useSession((session) => session.isSupervisor);
  const [params, setParams] = useViewParams<{ segment: string }>();
  useQueueShortcuts();

  const segments = SEGMENTS.filter((name) => name !== 'all' || isSupervisor);
  const segment = segments.find((name) => name === params.segment) ?? 'mine';
  const search = useNameSearch(inbox[segment]);

  const header = (
    <Header
      title={t('title')}
      actions={
        <>
          <StatusPill />
          {search.button}
        </>
      }
    >
      {search.field}
      <Segmented
        label={t('segments')}
        value={segment}
        onChange={(value) => setParams({ segment: value })}
        options={segments.map((value) => ({
          value,
          label: `${t(`segment.${value}`)} ${inbox[value]?.length || ''}`.trim(),
        }))}
      />
    </Header>
  );

  return (
    <Screen header={header}>
      <InboxStrips />
      <SearchMessagesRow query={search.query} />
      <ConversationList
        key={segment}
        data={search.matches}
        renderItem={renderRow}
        ListEmptyComponent={
          <EmptyInbox
            segment={segment}
            searching={search.query !== ''}
            onSeeQueue={() => setParams({ segment: 'waiting' })}
          />
        }
      />
    </Screen>
  );
}
