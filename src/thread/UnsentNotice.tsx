import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Conversation } from '../../domain/conversation';
import { useCommonText } from '../i18n';
import { reopen, usePendingAction } from '../inbox/actions';
import { outbox } from '../outbox';
import type { OutboxItem } from '../outbox/item';
import { useConnection, useServerNow, useSession } from '../sync';
import { Button, space, Text, useTheme } from '../ui';
import { copyText } from '../ui/copyText';
import { confirmDiscard } from './confirmDiscard';
import { useText } from './i18n';
import { remedyFor } from './remedy';

interface Props {
  item: OutboxItem;
  /** Missing when the agent may no longer read it. */
  conversation?: Conversation;
}

export function UnsentNotice({ item, conversation }: Props): ReactElement {
  const t = useText();
  const common = useCommonText();
  const { colors } = useTheme();
  const online = useConnection((connection) => connection.online);
  const reopening = usePendingAction(item.conversationId) === 'reopen';
  const remedy = remedyFor(item, conversation, useSession(), useServerNow());
  const { clientId, payload, lastError } = item;

  const retry = (): Promise<void> => outbox().retry(clientId);

  async function reopenAndSend(): Promise<void> {
    if (conversation && (await reopen(conversation))) await retry();
  }

  async function discard(): Promise<void> {
    if (await confirmDiscard()) await outbox().remove(clientId);
  }

  return (
    <View style={styles.notice}>
      <View role="alert" style={styles.title}>
        <WarningCircleIcon size={14} weight="fill" color={colors.bad} />
        <Text variant="caption" color="bad" bold>
          {t('unsent.title')}
        </Text>
      </View>
      <Text variant="caption" color="quiet" style={styles.reason}>
        {t(`unsent.${lastError ?? 'unreachable'}`)}
      </Text>
      <View style={styles.actions}>
        {remedy === 'retry' && (
          <Button kind="plain" small label={common('retry')} onPress={retry} />
        )}
        {remedy === 'reopen' && (
          <Button
            kind="plain"
            small
            label={t('unsent.reopenAndSend')}
            disabled={!online}
            pending={reopening}
            onPress={reopenAndSend}
          />
        )}
        {remedy !== 'retry' && payload.kind !== 'image' && (
          <Button
            kind="plain"
            small
            label={common('copy')}
            onPress={() => copyText(payload.text)}
          />
        )}
        <Button kind="plain" small label={common('discard')} onPress={discard} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'flex-end', paddingTop: 2, paddingHorizontal: 6 },
  title: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  reason: { textAlign: 'right' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginRight: -space.md,
  },
});
