import { memo, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { shallow, useShallow } from 'zustand/shallow';
import { useInbox } from '../inbox/store';
import { useConversation } from '../inbox/useConversation';
import { useViewParams } from '../navigation';
import { Layer } from '../navigation/Layer';
import { OfflineStrip } from '../sync/OfflineStrip';
import { ErrorState, Header, Loading, Screen, useBottomInset } from '../ui';
import { GoneThread } from './GoneThread';
import { useText } from './i18n';
import { selectMountedIds } from './mountedThreads';
import { OpenThread } from './OpenThread';

// A hidden native text input would keep the keyboard focus.
const CAN_HIDE_THREADS = Platform.OS === 'web';

function Untitled({ children }: { children: ReactElement }): ReactElement {
  const t = useText();

  return (
    <Screen header={<Header title={t('conversation')} />}>
      <OfflineStrip />
      {children}
    </Screen>
  );
}

interface ThreadProps {
  id: string;
  targetMessageId?: string;
}

const Thread = memo(function Thread({ id, targetMessageId }: ThreadProps): ReactElement {
  const { status, data: conversation, error, retry } = useConversation(id);
  if (conversation)
    return <OpenThread conversation={conversation} targetMessageId={targetMessageId} />;

  return (
    <Untitled>
      {status === 'loading' ? (
        <Loading />
      ) : status === 'failed' ? (
        <ErrorState error={error} onRetry={retry} />
      ) : (
        <GoneThread conversationId={id} reason={status === 'denied' ? 'moved' : 'missing'} />
      )}
    </Untitled>
  );
});

/** Threads in Mine stay mounted while hidden, so switching back is fast and keeps the scroll offset. */
function useMountedIds(openId: string): string[] {
  const mineIds = useInbox(useShallow(({ mine = [] }) => mine.map(({ id }) => id)));
  const [previousIds, setPreviousIds] = useState([openId]);
  const mountedIds = selectMountedIds(previousIds, openId, CAN_HIDE_THREADS ? mineIds : []);
  if (!shallow(mountedIds, previousIds)) setPreviousIds(mountedIds);
  // Reordering views would reset their scroll offsets.
  return [...mountedIds].sort();
}

export function ThreadScreen(): ReactElement {
  const [{ id: openId = '', message }] = useViewParams<{ id: string; message: string }>();
  const mountedIds = useMountedIds(openId);
  // The keyboard covers the home bar, so the room kept for that goes behind it.
  const offset = -useBottomInset();

  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={offset} style={styles.fill}>
      <View style={styles.fill}>
        {mountedIds.map((id) => (
          <Layer key={id} visible={id === openId}>
            <Thread id={id} targetMessageId={id === openId ? message : undefined} />
          </Layer>
        ))}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
