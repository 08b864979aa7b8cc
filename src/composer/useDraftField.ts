import { useState } from 'react';
import type { TextInputProps } from 'react-native';
import type { Conversation } from '../../domain/conversation';
import { typingSignaller } from '../../domain/typing';
import { markTyping } from '../sync';
import { draftOf, setDraft, useDrafts, type Draft } from './drafts';
import { insertText, type Selection } from './insertText';

interface DraftField extends Draft {
  cursor: number;
  insert: (addition: string, range?: Selection) => void;
  fieldProps: Pick<TextInputProps, 'value' | 'selection' | 'onChangeText' | 'onSelectionChange'>;
}

const caretAt = (place: number): Selection => ({ start: place, end: place });

/** Binds a text field to a conversation's draft. */
export function useDraftField({ id, channel }: Conversation, notesOnly: boolean): DraftField {
  const draft = useDrafts((drafts) => draftOf(id, drafts));
  const kind = notesOnly ? 'note' : draft.kind;
  const [signalTyping] = useState(() => typingSignaller(() => markTyping(id)));
  const [selection, setSelection] = useState(caretAt(draft.text.length));
  // Set only until the agent moves on: a field whose selection is always dictated breaks pinyin.
  const [placed, setPlaced] = useState<Selection | undefined>(selection);

  return {
    kind,
    text: draft.text,
    cursor: selection.end,
    insert(addition, range = selection) {
      const { text, cursor } = insertText(draft.text, range, addition);
      setDraft(id, { kind, text });
      setSelection(caretAt(cursor));
      setPlaced(caretAt(cursor));
    },
    fieldProps: {
      value: draft.text,
      selection: placed,
      onChangeText(text) {
        setDraft(id, { kind, text });
        setPlaced(undefined);
        if (channel === 'web' && kind === 'text' && text !== '') signalTyping();
      },
      onSelectionChange({ nativeEvent }) {
        setSelection(nativeEvent.selection);
        setPlaced(undefined);
      },
    },
  };
}
