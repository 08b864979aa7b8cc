import { createContext, memo, use, type ReactElement } from 'react';
import { View } from 'react-native';
import { shallow } from 'zustand/vanilla/shallow';
import { mayManage, type Conversation } from '../../domain/conversation';
import { DeliveryFailure } from '../delivery/DeliveryFailure';
import { useSession } from '../sync';
import { space, themedStyles } from '../ui';
import { Bubble } from './Bubble';
import { ChangeNote, DayHeading, RatingNote } from './Notes';
import type { Row } from './rows';
import { StatusLine } from './StatusLine';
import { UnsentNotice } from './UnsentNotice';

/** Only failures read it, so a change of the conversation redraws no other row. */
export const ConversationContext = createContext<Conversation | undefined>(undefined);

interface Props {
  row: Row;
  /** The message that a link or a search hit points to. */
  sought?: boolean;
}

function Failure({ row }: { row: Exclude<Row, { type: 'rating' }> }): ReactElement | undefined {
  const conversation = use(ConversationContext);
  const canRetry = useSession(({ agent }) => !!conversation && mayManage(conversation, agent));

  if (row.type === 'unsent') return <UnsentNotice item={row.item} conversation={conversation} />;
  return (
    conversation && (
      <DeliveryFailure message={row.message} channel={conversation.channel} canRetry={canRetry} />
    )
  );
}

function contentOf(row: Row): ReactElement {
  switch (row.type) {
    case 'bubble':
      return <Bubble message={row.message} joined={row.joined} />;
    case 'status':
      return <StatusLine message={row.message} />;
    case 'day':
      return <DayHeading date={row.message.sentAt} />;
    case 'change':
      return <ChangeNote message={row.message} />;
    case 'rating':
      return <RatingNote rating={row.rating} />;
    case 'unsent':
    case 'undelivered':
      return <Failure key={row.key} row={row} />;
  }
}

export const MessageRow = memo(
  function MessageRow({ row, sought }: Props): ReactElement {
    const styles = useStyles();
    return <View style={[styles.row, sought && styles.sought]}>{contentOf(row)}</View>;
  },
  (before, after) => before.sought === after.sought && shallow(before.row, after.row),
);

const useStyles = themedStyles(({ colors }) => ({
  row: { paddingHorizontal: space.lg },
  sought: {
    paddingLeft: space.md,
    paddingVertical: space.xs,
    borderLeftWidth: space.xs,
    borderLeftColor: colors.accent,
    backgroundColor: colors.accentSoft,
  },
}));
