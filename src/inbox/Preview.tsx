import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Conversation } from '../../domain/conversation';
import { useCommonText } from '../i18n';
import { useAgentName, useSession } from '../sync';
import { Text } from '../ui';
import { useText } from './i18n';

function useLastWords({ preview }: Conversation): string {
  const t = useText();
  const common = useCommonText();
  const byMe = useSession(({ agentId }) => agentId === preview.agentId);
  const author = useAgentName(preview.agentId);

  const text = preview.kind === 'image' ? common('photo') : preview.text;
  const speakers = { customer: null, system: t('autoReply'), agent: byMe ? common('you') : author };
  const who = speakers[preview.sender];
  return who ? t('said', { who, text }) : text;
}

export function Preview({ conversation }: { conversation: Conversation }): ReactElement {
  const lastWords = useLastWords(conversation);
  const unread = conversation.unreadForAgent > 0;

  return (
    <Text color={unread ? 'ink' : 'quiet'} numberOfLines={1} style={styles.preview}>
      {lastWords}
    </Text>
  );
}

const styles = StyleSheet.create({ preview: { flex: 1, fontSize: 15 } });
