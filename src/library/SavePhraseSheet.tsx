import { useState, type ReactElement } from 'react';
import type { Scope } from '../../domain/library';
import { Sheet } from '../ui';
import { confirmDiscard } from './confirmDiscard';
import { EntryFields } from './EntryFields';
import { useText } from './i18n';
import { SaveButton } from './SaveButton';
import { ScopeChoice } from './ScopeChoice';
import { useEntryForm } from './useEntryForm';

interface Props<Text> {
  text: Text;
  onClose: () => void;
}

function OpenSheet({ text, onClose }: Props<string>): ReactElement {
  const t = useText();
  const [open, setOpen] = useState(true);
  const [scope, setScope] = useState<Scope>('personal');
  const editing = useEntryForm({
    scope,
    values: { shortcut: '', text },
    onSaved: () => setOpen(false),
  });

  async function dismiss(): Promise<void> {
    if (!editing.changed || (await confirmDiscard())) setOpen(false);
  }

  return (
    <Sheet
      title={t('saveAsPhrase')}
      open={open}
      onClose={dismiss}
      onClosed={onClose}
      footer={<SaveButton {...editing} />}
    >
      <ScopeChoice value={scope} onChange={setScope} />
      <EntryFields autoFocus form={editing.form} kind="phrases" />
    </Sheet>
  );
}

/** Turns a reply into a phrase without leaving the thread. It is open while there is a text. */
export function SavePhraseSheet({ text, onClose }: Props<string | null>): ReactElement | null {
  return text === null ? null : <OpenSheet text={text} onClose={onClose} />;
}
