import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';
import { ChannelFailure, isRejection } from '../../domain/channelFailures';
import { retryReply } from '../../domain/channels';
import type { Channel } from '../../domain/fields';
import type { Message } from '../../domain/message';
import { errorText, useCommonText } from '../i18n';
import { call, useConnection } from '../sync';
import { Button, confirm, Text, toast } from '../ui';
import { failureText, useText } from './i18n';

// The call answers only once the channel has.
const RETRY_TIMEOUT_MS = 60_000;

interface Props {
  message: Message;
  channel: Channel;
  canRetry: boolean;
}

/** Under a stored reply that its channel did not take: what happened, why, and Retry. */
export function DeliveryFailure({ message, channel, canRetry }: Props): ReactElement | null {
  const t = useText();
  const common = useCommonText();
  const online = useConnection((connection) => connection.online);
  const [retryingId, setRetryingId] = useState<string>();
  if (!message.failure) return null;

  const failure = v.parse(ChannelFailure, message.failure);
  const unconfirmed = failure.reason === 'unconfirmed';
  const headline = isRejection(failure.reason)
    ? 'rejected'
    : unconfirmed
      ? 'notConfirmed'
      : 'notDelivered';

  async function retry(): Promise<void> {
    const question = {
      title: t('sendAgainTitle'),
      message: t('sendAgainMessage'),
      confirmLabel: t('sendAgain'),
    };
    if (unconfirmed && !(await confirm(question))) return;
    const { id: messageId, conversationId } = message;
    setRetryingId(messageId);
    await call(retryReply, { conversationId, messageId }, { timeoutMs: RETRY_TIMEOUT_MS }).catch(
      (error: unknown) => toast(errorText(error), { tone: 'bad' }),
    );
    setRetryingId(undefined);
  }

  return (
    <View style={styles.failure}>
      <View role="alert" style={styles.failure}>
        <Text variant="caption" color="bad" bold style={styles.words}>
          {t(headline)}
        </Text>
        <Text variant="caption" color="quiet" style={styles.words}>
          {failureText(failure, channel)}
        </Text>
      </View>
      {canRetry && (
        <Button
          small
          kind="secondary"
          label={common('retry')}
          pending={retryingId === message.id}
          disabled={!online}
          onPress={() => void retry()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { alignItems: 'flex-end', maxWidth: '100%' },
  words: { textAlign: 'right' },
});
