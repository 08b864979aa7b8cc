import { randomUUID } from 'node:crypto';
import { saveEntry } from '../../functions/src/library';
import { summarizeEvents } from '../../functions/src/reports/summarizeEvents';
import { tagConversation } from '../../functions/src/tags';
import { seedClosedConversations } from './closedConversations';
import { closeConversation } from './conversations';
import { agentAccepts, agentWrites, customerWrites } from './customer';
import { callAs } from './functions';
import { noisePicture } from './pictures';
import { newTag } from './tags';
import { newTeam, updateAgent } from './workspace';

const LONG_NAME = 'Wolfeschlegelsteinhausenbergerdorffwelch';
const RIGHT_TO_LEFT_TEXT = 'مرحبا، أين طلبي رقم 20418؟ 👨‍👩‍👧‍👦🎉';

/** Creates a workspace full of long words, emoji and right-to-left text. */
export async function seedLayoutEdgeCases() {
  const { workspace, supervisor, bob } = await newTeam({ name: LONG_NAME, autoAssign: false });
  const [phraseId, knowledgeId] = [randomUUID(), randomUUID()];
  const bytes = await noisePicture(300, 60).png().toBuffer();

  const active = await customerWrites(workspace, LONG_NAME, 'W'.repeat(2000));
  await agentAccepts(supervisor, active);
  await customerWrites(workspace, LONG_NAME, '', { content: { kind: 'image', bytes } });
  await agentWrites(supervisor, active, `https://shop.example/${LONG_NAME}`);
  await agentWrites(supervisor, active, LONG_NAME, 'note');
  await customerWrites(workspace, LONG_NAME, RIGHT_TO_LEFT_TEXT);
  const tagId = await newTag(supervisor, 'W'.repeat(20));
  await callAs(supervisor, tagConversation, { conversationId: active.id, tagId, tagged: true });

  const waiting = await customerWrites(workspace, RIGHT_TO_LEFT_TEXT, LONG_NAME);
  const closed = await customerWrites(workspace, '🎉'.repeat(20), 'Hello?');
  await closeConversation(supervisor, closed);
  await seedClosedConversations(bob, 1, () => ({ customerName: LONG_NAME, owedReply: true }));

  await callAs(supervisor, saveEntry, {
    id: phraseId,
    scope: 'personal',
    draft: { shortcut: 'W'.repeat(20), text: 'W'.repeat(500) },
  });
  await callAs(supervisor, saveEntry, {
    id: knowledgeId,
    scope: 'personal',
    draft: { title: 'W'.repeat(100), body: RIGHT_TO_LEFT_TEXT, category: 'W'.repeat(20) },
  });
  await updateAgent(bob, { displayName: LONG_NAME, status: 'online' });
  await updateAgent(supervisor, { displayName: LONG_NAME });
  await summarizeEvents(workspace);

  return { supervisor, agentId: bob.id, phraseId, knowledgeId, active, waiting, closed };
}
