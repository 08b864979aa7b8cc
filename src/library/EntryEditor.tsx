import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useEffect, useState, type ReactElement } from 'react';
import { scopeOf, type Draft, type Entry, type EntryKind } from '../../domain/library';
import { errorText, useCommonText } from '../i18n';
import { goBack } from '../navigation';
import { useLeaveGuard } from '../navigation/useLeaveGuard';
import { Header, IconButton, Screen, Strip, toast } from '../ui';
import { deleteWithUndo } from './actions';
import { confirmDiscard } from './confirmDiscard';
import { EntryFields } from './EntryFields';
import { useText } from './i18n';
import { SaveButton } from './SaveButton';
import { ScopeChoice } from './ScopeChoice';
import { useEntryForm } from './useEntryForm';
import { useShelfParams, useWritableScope } from './useShelfParams';

const BLANK: Record<EntryKind, Draft> = {
  phrases: { shortcut: '', text: '' },
  knowledge: { title: '', body: '', category: '' },
};

interface Props {
  kind: EntryKind;
  /** Left out for a new entry. */
  entry?: Entry;
  /** The entry has left the library since the editor opened. */
  gone?: boolean;
}

export function EntryEditor({ kind, entry, gone }: Props): ReactElement {
  const t = useText();
  const common = useCommonText();
  const [params, setParams] = useShelfParams();
  const chosenScope = useWritableScope(params.scope);
  const scope = entry ? scopeOf(entry) : chosenScope;

  const [stage, setStage] = useState<'editing' | 'deleting' | 'done'>('editing');
  const editing = useEntryForm({
    id: entry?.id,
    scope,
    values: entry ?? BLANK[kind],
    onSaved: () => setStage('done'),
  });

  useLeaveGuard(editing.changed && stage !== 'done', confirmDiscard);
  // Leaves after the render that lifts the guard.
  useEffect(() => {
    if (stage === 'done') goBack();
  }, [stage]);

  async function remove(doomed: Entry): Promise<void> {
    setStage('deleting');
    try {
      await deleteWithUndo(doomed);
      setStage('done');
    } catch (error) {
      setStage('editing');
      toast(errorText(error), { tone: 'bad' });
    }
  }

  const header = (
    <>
      <Header
        title={t(entry ? `${kind}.edit` : `${kind}.new`)}
        subtitle={t(`scope.${scope}`)}
        actions={
          entry &&
          !gone && (
            <IconButton
              icon={TrashIcon}
              label={common('delete')}
              pending={stage === 'deleting'}
              onPress={() => remove(entry)}
            />
          )
        }
      />
      {gone && stage === 'editing' && <Strip tone="warn" message={t('deletedElsewhere')} />}
    </>
  );

  return (
    <Screen scroll header={header} footer={<SaveButton {...editing} />}>
      {!entry && <ScopeChoice value={scope} onChange={(value) => setParams({ scope: value })} />}
      <EntryFields form={editing.form} kind={kind} autoFocus={!entry} />
    </Screen>
  );
}
