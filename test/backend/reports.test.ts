import { randomUUID } from 'node:crypto';
import { afterEach, describe, expect, it, vi } from 'vitest';
import type { Agent } from '../../domain/agent';
import type { Conversation } from '../../domain/conversation';
import { paths } from '../../domain/paths';
import { DaySummary, ReportStatus } from '../../domain/report';
import type { Workspace } from '../../domain/workspace';
import {
  closeConversation,
  reopenConversation,
  transferConversation,
} from '../../functions/src/conversations/callables';
import { deliverMessage } from '../../functions/src/delivery/deliver';
import { rateConversation } from '../../functions/src/ratings/rateConversation';
import { summarizeEvents } from '../../functions/src/reports/summarizeEvents';
import { closeIdle } from '../../functions/src/routing/closeIdle';
import { recordEvent } from '../../functions/src/shared/events';
import { db } from '../../functions/src/shared/firebase';
import { queryRecords, requireRecord } from '../../functions/src/shared/records';
import { saveTag, tagConversation } from '../../functions/src/tags';
import { daysOf } from '../../src/reports/period';
import { buildReport, figuresOf, type Scope } from '../../src/reports/report';
import { agentAccepts, agentWrites, customerWrites, messagesOf, reread } from '../support/customer';
import { callAs } from '../support/functions';
import { countOperations } from '../support/operations';
import { newTeam, updateAgent } from '../support/workspace';

const WEEK = daysOf({ first: '2026-03-02', last: '2026-03-08', length: 7 });
const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

/** A moment of the week in Shanghai, such as "Mon 09:00:10". */
function moment(when: string) {
  const [weekday = '', time] = when.split(' ');
  return new Date(`${WEEK[WEEKDAYS.indexOf(weekday)]}T${time}+08:00`);
}

function at<Result>(when: string, act: () => Promise<Result>) {
  vi.setSystemTime(moment(when));
  return act();
}

afterEach(() => vi.useRealTimers());

async function weekReport({ id }: Workspace, scope?: Scope) {
  const { edition } = (await requireRecord(ReportStatus, paths.reportStatus(id))).data;
  const current = db.collection(paths.reports(id)).where('edition', '==', edition);
  return buildReport(
    WEEK,
    (await queryRecords(DaySummary, current)).map(({ data }) => data),
    scope,
  );
}

const volumeByDay = async (workspace: Workspace) =>
  (await weekReport(workspace)).byDay.map((day) => figuresOf(day).conversations);

async function change(
  agent: Agent,
  handler: typeof closeConversation,
  thread: Conversation,
  more = {},
) {
  const { id: conversationId, version } = await reread(thread);
  await callAs(agent, handler, { conversationId, version, ...more });
}

async function reply(agent: Agent, thread: Conversation) {
  await deliverMessage(agent.workspaceId, await agentWrites(agent, thread, 'On it'));
}

async function recordOpenings({ id }: Workspace, when: string, keys: string[]) {
  const batch = db.batch();
  for (const key of keys)
    recordEvent(batch, id, key, { type: 'opened', at: moment(when), channel: 'web' });
  await batch.commit();
}

/**
 * | Customer | Channel | Wrote     | Wait       | First response | Then                          |
 * | -------- | ------- | --------- | ---------- | -------------- | ----------------------------- |
 * | Ada      | web     | Mon 09:00 | 10s Alice  | 30s Alice      | tagged, closed, rated 5       |
 * | Ben      | web     | Mon 09:30 | 20s Alice  | 2m Bob         | passed to Bob, closed, rated 2 |
 * | Cai      | WeChat  | Tue 14:00 | 1m Bob     | 1m 30s Bob     | reply fails, closed and owed  |
 * | Dee      | web     | Wed 07:00 | 2h Alice   | 2h 5m Alice    | away message first; closed    |
 * | Eli      | QQ      | Fri 17:00 | 5m Bob     | none           | private note only; times out  |
 */
async function playWeek() {
  const team = await newTeam({
    autoAssign: false,
    businessHours: Array(7).fill({ opens: 9 * 60, closes: 18 * 60 }),
    awayMessage: 'Back at nine',
  });
  const { workspace, supervisor, alice, bob } = team;
  const tagId = randomUUID();
  await callAs(supervisor, saveTag, { id: tagId, name: 'Refund' });
  await updateAgent(bob, { status: 'online' });
  const writes = (name: string, channel: Conversation['channel']) => () =>
    customerWrites(workspace, name, 'Hello', { channel });
  const rates =
    ({ customerId }: Conversation, score: number) =>
    () =>
      rateConversation(workspace.id, customerId, { score, comment: null });

  const ada = await at('Mon 09:00:00', writes('Ada', 'web'));
  await at('Mon 09:00:10', () => agentAccepts(alice, ada));
  await at('Mon 09:00:30', () => reply(alice, ada));
  await at('Mon 09:02:00', () => reply(alice, ada));
  await callAs(alice, tagConversation, { conversationId: ada.id, tagId, tagged: true });
  await at('Mon 09:05:00', () => change(alice, closeConversation, ada));
  await at('Mon 09:06:00', rates(ada, 5));

  const ben = await at('Mon 09:30:00', writes('Ben', 'web'));
  await at('Mon 09:30:20', () => agentAccepts(alice, ben));
  await at('Mon 09:31:00', () => change(alice, transferConversation, ben, { toAgentId: bob.id }));
  await at('Mon 09:32:00', () => reply(bob, ben));
  await at('Mon 09:40:00', () => change(bob, closeConversation, ben));
  await at('Mon 09:41:00', rates(ben, 2));

  // WeChat is not set up in this workspace, so the reply fails.
  const cai = await at('Tue 14:00:00', writes('Cai', 'wechat'));
  await at('Tue 14:01:00', () => agentAccepts(bob, cai));
  await at('Tue 14:01:30', () => reply(bob, cai));
  await at('Tue 14:10:00', () => change(bob, closeConversation, cai));

  // Still Tuesday in UTC.
  const dee = await at('Wed 07:00:00', writes('Dee', 'web'));
  for (const message of await messagesOf(dee)) await deliverMessage(workspace.id, message);
  expect((await messagesOf(dee)).at(-1)).toMatchObject({ text: 'Back at nine', queued: false });
  await at('Wed 09:00:00', () => agentAccepts(alice, dee));
  await at('Wed 09:05:00', () => reply(alice, dee));
  await at('Wed 09:10:00', () => change(alice, closeConversation, dee));

  const eli = await at('Fri 17:00:00', writes('Eli', 'qq'));
  await at('Fri 17:05:00', () => agentAccepts(bob, eli));
  await deliverMessage(workspace.id, await agentWrites(bob, eli, 'Ask the warehouse', 'note'));
  await at('Fri 17:36:00', () => closeIdle(workspace, new Date()));

  await summarizeEvents(workspace);
  return { ...team, tagId, dee };
}

describe('reports', () => {
  it('match a week worked out on paper, which reopening does not rewrite', async () => {
    const { workspace, alice, bob, tagId, dee } = await playWeek();
    const figures = async (scope: Scope) => figuresOf((await weekReport(workspace, scope)).total);
    const report = await weekReport(workspace);

    // Waits: 10, 20, 60, 300, 7200. First responses: 30, 90, 120, 7500.
    expect(figuresOf(report.total)).toEqual({
      conversations: 5,
      returned: 0,
      closed: 5,
      medianWait: 60,
      slowWait: 7200,
      medianResponse: 90,
      slowResponse: 7500,
      transfers: 1,
      failedReplies: 1,
      repliesOwed: 2,
      ratings: 2,
      rating: 3.5,
    });
    expect(await volumeByDay(workspace)).toEqual([2, 1, 1, 0, 1, 0, 0]);
    expect(report.total.hours).toEqual({ 7: 1, 9: 2, 14: 1, 17: 1 });
    expect(report.total.tags).toEqual({ [tagId]: 1 });
    expect(await figures({ agentId: alice.id })).toMatchObject({
      conversations: 3,
      medianWait: 20,
      medianResponse: 30,
      transfers: 1,
      repliesOwed: 0,
      rating: 5,
    });
    expect(await figures({ agentId: bob.id })).toMatchObject({
      conversations: 3,
      slowWait: 300,
      slowResponse: 120,
      transfers: 0,
      failedReplies: 1,
      repliesOwed: 2,
    });
    expect(await figures({ channel: 'web' })).toMatchObject({
      conversations: 3,
      medianResponse: 120,
    });
    expect(await figures({ channel: 'qq' })).toMatchObject({
      medianWait: 300,
      medianResponse: null,
    });

    await at('Sat 08:00:00', () => change(alice, reopenConversation, dee));
    await at('Sat 08:10:00', () => change(alice, closeConversation, dee));
    await at('Sun 10:00:00', () => customerWrites(workspace, 'Dee', 'One more thing'));
    await summarizeEvents(workspace);

    const later = await weekReport(workspace);
    expect(later.byDay.slice(0, 5)).toEqual(report.byDay.slice(0, 5));
    expect(figuresOf(later.total)).toMatchObject({ conversations: 5, returned: 1, closed: 6 });
  });

  it('count an event once, however late or often it comes and however many sweeps race', async () => {
    const { workspace } = await newTeam();
    const sweeps = () => Promise.all([1, 2, 3].map(() => summarizeEvents(workspace)));
    await recordOpenings(workspace, 'Thu 12:00', ['a', 'b']);
    await sweeps();

    await recordOpenings(workspace, 'Fri 12:00', ['a']);
    await recordOpenings(workspace, 'Mon 12:00', ['late']);
    await sweeps();

    expect(await volumeByDay(workspace)).toEqual([1, 0, 0, 2, 0, 0, 0]);
  });

  it('process a backlog that contains a corrupt event', async () => {
    const { workspace } = await newTeam();
    await recordOpenings(
      workspace,
      'Tue 12:00',
      Array.from({ length: 450 }, () => randomUUID()),
    );
    await db.doc(paths.event(workspace.id, randomUUID())).set({ at: new Date(), countedIn: 0 });

    await summarizeEvents(workspace);

    expect(await volumeByDay(workspace)).toEqual([0, 450, 0, 0, 0, 0, 0]);
    expect((await db.doc(paths.reportStatus(workspace.id)).get()).get('catchingUp')).toBe(false);
  });

  it('read and write only for new events', async () => {
    const { workspace } = await newTeam();
    await recordOpenings(workspace, 'Tue 12:00', ['first', 'second']);
    await summarizeEvents(workspace);
    const countSummaryOperations = () => countOperations(() => summarizeEvents(workspace));

    expect(await countSummaryOperations()).toEqual({ reads: 2, writes: 0 });
    await recordOpenings(workspace, 'Tue 12:00', ['third']);
    // One each for the status document, the event and the daily summary.
    expect(await countSummaryOperations()).toEqual({ reads: 3, writes: 3 });
  });

  it('are counted afresh from the events when the time zone changes', async () => {
    const { workspace } = await newTeam();
    await recordOpenings(workspace, 'Wed 01:00', ['a']);
    await recordOpenings(workspace, 'Fri 12:00', ['b']);
    await summarizeEvents(workspace);

    await summarizeEvents({ ...workspace, timeZone: 'Asia/Kolkata' });

    expect(await volumeByDay(workspace)).toEqual([0, 1, 0, 0, 1, 0, 0]);
    expect((await weekReport(workspace)).total.hours).toEqual({ 9: 1, 22: 1 });
  });
});
