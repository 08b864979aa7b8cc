import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Conversation } from '../../domain/conversation';
import { LIMITS } from '../../domain/limits';
import { excerpt } from '../../domain/text';
import { useDraft } from '../composer';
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
  const t = useText();
  const lastWords = useLastWords(conversation);
  const draft = excerpt(useDraft(conversation.id) ?? '', LIMITS.previewText);
  const unread = conversation.unreadForAgent > 0;

  return (
    <Text color={unread ? 'ink' : 'quiet'} numberOfLines={1} style={[styles.words, styles.line]}>
      {draft ? (
        <Text color="warn" style={styles.words}>
          {t('draft')}
        </Text>
      ) : null}
      {draft || lastWords}
    </Text>
  );
}

const styles = StyleSheet.create({ line: { flex: 1 }, words: { fontSize: 15 } });
