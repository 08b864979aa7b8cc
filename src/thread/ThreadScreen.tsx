import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import * as v from 'valibot';
import { Id } from '../../domain/fields';
import { useConversation } from '../inbox/useConversation';
import { useViewParams } from '../navigation';
import { OfflineStrip } from '../sync/OfflineStrip';
import { ErrorState, Header, Loading, Screen, useBottomInset } from '../ui';
import { GoneThread } from './GoneThread';
import { useText } from './i18n';
import { OpenThread } from './OpenThread';

function Untitled({ children }: { children: ReactElement }): ReactElement {
  const t = useText();

  return (
    <Screen header={<Header title={t('conversation')} />}>
      <OfflineStrip />
      {children}
    </Screen>
  );
}

function Thread({ id }: { id: string }): ReactElement {
  const { status, data: conversation, error, retry } = useConversation(id);
  if (conversation) return <OpenThread conversation={conversation} />;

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
}

export function ThreadScreen(): ReactElement {
  const [{ id = '' }] = useViewParams<{ id: string }>();
  // The keyboard covers the home bar, so the room kept for that goes behind it.
  const offset = -useBottomInset();

  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={offset} style={styles.fill}>
      {v.is(Id, id) ? (
        <Thread key={id} id={id} />
      ) : (
        <Untitled>
          <GoneThread conversationId={id} reason="missing" />
        </Untitled>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
