import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { holderOf } from '../../domain/transitions';
import { Composer, type ComposerProps } from '../composer/Composer';
import { useSession } from '../sync';
import { themedStyles, useBottomInset } from '../ui';
import { ClosedBar } from './ClosedBar';
import { LeftDraft } from './LeftDraft';
import { WatchingBar } from './WatchingBar';

function Content(props: ComposerProps): ReactElement {
  const { conversation } = props;
  const isMine = useSession(({ agentId }) => agentId === holderOf(conversation));
  const isClosed = conversation.state === 'closed';
  const mayNote = useSession(({ isSupervisor }) => isSupervisor) && !isClosed;
  const [noting, setNoting] = useState(false);

  if (isMine) return <Composer {...props} />;
  if (noting && mayNote) return <Composer {...props} onLeaveNotes={() => setNoting(false)} />;

  return (
    <>
      <LeftDraft conversationId={conversation.id} />
      {isClosed ? (
        <ClosedBar conversation={conversation} />
      ) : (
        <WatchingBar
          conversation={conversation}
          onNote={mayNote ? () => setNoting(true) : undefined}
        />
      )}
    </>
  );
}

export function ThreadFooter(props: ComposerProps): ReactElement {
  const styles = useStyles();
  const paddingBottom = useBottomInset();

  return (
    <View style={[styles.footer, { paddingBottom }]}>
      <Content {...props} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  footer: { borderTopWidth: 1, borderTopColor: colors.line, backgroundColor: colors.panel },
}));
