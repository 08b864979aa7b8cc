import { ArrowUpIcon } from 'phosphor-react-native/src/icons/ArrowUp';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { useRef, type ReactElement } from 'react';
import { View, type TextInput } from 'react-native';
import * as v from 'valibot';
import type { Conversation } from '../../domain/conversation';
import { ReplyText, type Message } from '../../domain/message';
import { ReplyBudget } from '../delivery/ReplyBudget';
import { useCommonText } from '../i18n';
import { ShortcutCompletions, Suggestions, useShortcutCompletion } from '../library';
import { useConnection } from '../sync';
import {
  haptics,
  IconButton,
  Input,
  space,
  Strip,
  themedStyles,
  TOUCH_TARGET,
  typography,
} from '../ui';
import { draftOf, setDraft, useDrafts } from './drafts';
import { useText } from './i18n';
import { inParts, LengthNotice } from './LengthNotice';
import { sendDraft } from './sendDraft';
import { Tools } from './Tools';
import { useDraftField } from './useDraftField';
import { usePlatformField } from './usePlatformField';

const MOST_LINES = 6;

export interface ComposerProps {
  conversation: Conversation;
  messages: Message[];
  onSend: () => void;
}

interface Props extends ComposerProps {
  /** Given when the writer may only leave notes, and called when they have finished. */
  onLeaveNotes?: () => void;
}

function asOneMessage(text: string): string[] {
  const checked = v.safeParse(ReplyText, text);
  return checked.success ? [checked.output] : [];
}

export function Composer({ conversation, messages, onSend, onLeaveNotes }: Props): ReactElement {
  const { id } = conversation;
  const t = useText();
  const common = useCommonText();
  const styles = useStyles();
  const input = useRef<TextInput>(null);
  const readOnly = useConnection((connection) => connection.readOnly);
  const storageFull = useDrafts((drafts) => drafts.storageFull);
  const { text, kind, cursor, insert, fieldProps } = useDraftField(conversation, !!onLeaveNotes);
  const isNote = kind === 'note';
  const hasText = text.trim() !== '';
  const tooLong = hasText && !v.is(ReplyText, text);

  function focus(): void {
    input.current?.focus();
  }

  function insertAndFocus(...insertion: Parameters<typeof insert>): void {
    focus();
    insert(...insertion);
  }

  function switchKind(): void {
    setDraft(id, { text, kind: isNote ? 'text' : 'note' });
    focus();
  }

  async function send(partsOf = asOneMessage): Promise<void> {
    if (readOnly) return;
    focus();
    const outcome = await sendDraft(id, kind, partsOf);
    if (outcome === 'failed') haptics.warning();
    if (outcome !== 'queued') return;
    // iOS would otherwise put a pending autocorrection back into the empty field.
    if (draftOf(id).text === '') input.current?.clear();
    haptics.tap();
    onSend();
  }

  const completion = useShortcutCompletion({
    conversation,
    text,
    cursor,
    onReplace: (range, phrase) => insertAndFocus(phrase, range),
  });
  const platformProps = usePlatformField({
    input,
    text,
    onKey: completion.handleKey,
    onSend: send,
  });

  return (
    <View>
      {isNote && (
        <Strip
          tone="warn"
          icon={LockSimpleIcon}
          message={t('noteNotice')}
          action={{
            label: onLeaveNotes ? common('done') : t('backToReply'),
            onPress: onLeaveNotes ?? switchKind,
          }}
        />
      )}
      {storageFull && hasText && <Strip tone="bad" message={t('storageFull')} />}
      <View style={styles.offers}>
        {readOnly ? null : completion.matches.length > 0 || isNote ? (
          <ShortcutCompletions completion={completion} />
        ) : (
          <Suggestions conversation={conversation} messages={messages} onInsert={insertAndFocus} />
        )}
      </View>
      {!isNote && <ReplyBudget conversation={conversation} draft={text} />}
      <LengthNotice text={text} onSendInParts={() => send(inParts)} />
      <View style={styles.bar}>
        <Tools
          conversation={conversation}
          isNote={isNote}
          disabled={readOnly}
          onInsert={insert}
          onNote={switchKind}
          onSend={onSend}
          onDone={focus}
        />
        <Input
          ref={input}
          label={t(`${kind}.label`)}
          placeholder={t(readOnly ? 'readOnly' : `${kind}.placeholder`)}
          multiline
          readOnly={readOnly}
          invalid={tooLong}
          style={[styles.field, isNote && styles.noteField]}
          {...fieldProps}
          {...platformProps}
        />
        {hasText && (
          <IconButton
            kind="primary"
            icon={isNote ? LockSimpleIcon : ArrowUpIcon}
            label={t(`${kind}.send`)}
            disabled={readOnly || tooLong}
            onPress={send}
          />
        )}
      </View>
    </View>
  );
}

const { lineHeight } = typography.body;

const useStyles = themedStyles(({ colors }) => ({
  offers: { paddingTop: space.xs, paddingHorizontal: space.md },
  bar: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.xs,
    paddingTop: space.xs,
    paddingBottom: space.sm,
    paddingHorizontal: space.sm,
  },
  field: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    maxHeight: TOUCH_TARGET + (MOST_LINES - 1) * lineHeight,
    marginHorizontal: 2,
    paddingVertical: (TOUCH_TARGET - lineHeight) / 2 - 1,
    borderRadius: TOUCH_TARGET / 2,
    lineHeight,
  },
  noteField: { borderStyle: 'dashed', borderColor: colors.warn, backgroundColor: colors.warnSoft },
}));
