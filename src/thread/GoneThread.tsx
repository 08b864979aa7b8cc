import { ArrowsLeftRightIcon } from 'phosphor-react-native/src/icons/ArrowsLeftRight';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { closeDetail } from '../navigation';
import { useUnsent } from '../outbox';
import { useSession } from '../sync';
import { EmptyState, useBottomInset } from '../ui';
import { useText } from './i18n';
import { LeftDraft } from './LeftDraft';
import { MessageActions } from './MessageActions';
import { MessageRow } from './MessageRow';
import { buildRows } from './rows';
import { fromRecent } from './timeline';

const GLYPHS = { moved: ArrowsLeftRightIcon, missing: WarningCircleIcon };

interface Props {
  conversationId: string;
  reason: keyof typeof GLYPHS;
}

/** A thread that the agent can't read. What they wrote and never sent is still theirs to copy. */
export function GoneThread({ conversationId, reason }: Props): ReactElement {
  const t = useText();
  const paddingBottom = useBottomInset();
  const agentId = useSession((session) => session.agentId);
  const unsent = useUnsent(conversationId);
  const rows = buildRows(fromRecent([]), { landed: [], unsent, rating: null, agentId });

  return (
    <MessageActions>
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        <EmptyState
          icon={GLYPHS[reason]}
          title={t(`${reason}Title`)}
          message={t(`${reason}Message`)}
          action={{ label: t('backToList'), onPress: closeDetail }}
        />
        {rows.map((row) => (
          <MessageRow key={row.key} row={row} />
        ))}
        <LeftDraft conversationId={conversationId} />
      </ScrollView>
    </MessageActions>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
