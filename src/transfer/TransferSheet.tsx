import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { hasRoom, type Agent } from '../../domain/agent';
import type { Conversation } from '../../domain/conversation';
import { LIMITS } from '../../domain/limits';
import { countCharacters } from '../../domain/text';
import { takeOver, transfer, usePendingAction } from '../inbox/actions';
import { useAgents, useConnection, useSession } from '../sync';
import { Button, EmptyState, Field, Sheet, toast } from '../ui';
import { useText } from './i18n';
import { leaveThread } from './leaveThread';
import { TargetRow } from './TargetRow';
import { transferTargets } from './targets';

interface Props {
  conversation: Conversation;
  open: boolean;
  onClose: () => void;
}

export function TransferSheet({ conversation, open, onClose }: Props): ReactElement {
  const t = useText();
  const { agentId, workspace, isSupervisor } = useSession();
  const online = useConnection((connection) => connection.online);
  const pending = usePendingAction(conversation.id);
  // Kept out here, so that a note outlasts a sheet closed by mistake.
  const [note, setNote] = useState('');
  const [chosenId, setChosenId] = useState<string>();

  const targets = transferTargets(useAgents(), [agentId, conversation.agentId]);
  const chosen = targets.find((agent) => agent.id === chosenId && hasRoom(agent, workspace));
  const counter = { length: countCharacters(note.trim()), limit: LIMITS.transferNote };
  const tooLong = counter.length > counter.limit;

  async function handTo({ id, displayName }: Agent): Promise<void> {
    if (!(await transfer(conversation, { toAgentId: id, note: note.trim() || null }))) return;
    onClose();
    leaveThread(conversation.id);
    toast(t('done', { agent: displayName, customer: conversation.customerName }));
  }

  const footer = targets.length > 0 && (
    <Button
      label={chosen ? t('confirm', { name: chosen.displayName }) : t('transfer')}
      pending={pending === 'transfer'}
      disabled={!chosen || tooLong || !online}
      onPress={() => chosen && handTo(chosen)}
    />
  );

  return (
    <Sheet open={open} onClose={onClose} title={t('title')} footer={footer}>
      {targets.length === 0 ? (
        <EmptyState icon={UsersIcon} title={t('nobody')} message={t('nobodyHint')} />
      ) : (
        <>
          <View role="radiogroup" aria-label={t('colleagues')}>
            {targets.map((agent) => (
              <TargetRow
                key={agent.id}
                agent={agent}
                selected={agent === chosen}
                onPress={() => setChosenId(agent.id)}
              />
            ))}
          </View>
          <Field
            multiline
            label={t('note')}
            placeholder={t('noteHint')}
            value={note}
            onChangeText={setNote}
            counter={counter.length > 0.8 * counter.limit ? counter : undefined}
            error={tooLong ? t('noteTooLong', counter) : undefined}
          />
        </>
      )}
      {isSupervisor && conversation.agentId !== agentId && (
        <Button
          kind="secondary"
          label={t('takeOver')}
          pending={pending === 'takeOver'}
          disabled={!online}
          onPress={async () => (await takeOver(conversation)) && onClose()}
        />
      )}
    </Sheet>
  );
}
