import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { ChecksIcon } from 'phosphor-react-native/src/icons/Checks';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Message } from '../../domain/message';
import { clockTime } from '../i18n';
import { useAgentName, useSession } from '../sync';
import { space, Text, useTheme } from '../ui';
import { useText } from './i18n';

const GLYPHS = { pending: ClockIcon, sent: CheckIcon, delivered: ChecksIcon };

/** A stored note goes nowhere, so "Sent" under it would alarm. */
function stateOf({ sender, kind, deliveryState }: Message): keyof typeof GLYPHS | undefined {
  if (sender === 'customer' || deliveryState === 'failed') return undefined;
  return kind === 'note' && deliveryState !== 'pending' ? undefined : deliveryState;
}

function DeliveryIcon({ state }: { state: keyof typeof GLYPHS }): ReactElement {
  const { colors } = useTheme();
  const Icon = GLYPHS[state];
  return <Icon size={14} color={colors.quiet} />;
}

/** Closes a block: who wrote it if that was someone else, when, and how far it has got. */
export function StatusLine({ message }: { message: Message }): ReactElement {
  const t = useText();
  const isMine = useSession(({ agentId }) => agentId === message.agentId);
  const colleague = useAgentName(isMine ? null : message.agentId);
  const author = message.sender === 'system' ? t('automatic') : colleague;
  const state = stateOf(message);
  const words = [author, clockTime(message.sentAt), state && t(`state.${state}`)];

  return (
    <View style={[styles.line, message.sender !== 'customer' && styles.right]}>
      <Text variant="micro" color="quiet" style={styles.words}>
        {words.filter(Boolean).join(' · ')}
      </Text>
      {state && <DeliveryIcon state={state} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 6,
    paddingTop: 2,
    paddingBottom: space.md,
  },
  right: { justifyContent: 'flex-end' },
  words: { flexShrink: 1, fontWeight: '400' },
});
