import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import type { Response } from 'express';
import type { Behaviour, Chat, ChatEntry } from './api';

/** The replies that one customer message allows. */
interface Allowance {
  at: number;
  replies: number;
  usedSeqs: Set<number>;
}

/** One customer as their platform knows them. */
export class Customer {
  readonly chat: Chat = { messages: [], attempts: 0 };
  /** By the platform's message id, oldest first. */
  readonly allowances = new Map<string, Allowance>();
  private behaviour: Behaviour = { mode: 'normal' };
  private readonly changes = new EventEmitter().setMaxListeners(0);

  allow(messageId: string, at: number, replies = 0): void {
    if (!this.allowances.has(messageId))
      this.allowances.set(messageId, { at, replies, usedSeqs: new Set() });
  }

  show(entry: Pick<ChatEntry, 'from' | 'kind'> & Partial<ChatEntry>): void {
    const blank = { id: randomUUID(), text: null, imageUrl: null, at: new Date().toISOString() };
    this.chat.messages.push({ ...blank, ...entry });
    this.changes.emit('message');
  }

  async untilMoreThan(count: number): Promise<void> {
    while (this.chat.messages.length <= count) await once(this.changes, 'message');
  }

  behave(behaviour: Behaviour): void {
    this.behaviour = behaviour;
    this.changes.emit('behaviour');
  }

  /** How to answer one reply. A stalled one whose sender has given up meanwhile is not taken. */
  async meet(response: Response): Promise<'take' | 'refuse' | 'busy'> {
    this.chat.attempts += 1;
    while (this.behaviour.mode === 'stall') await once(this.changes, 'behaviour');
    if (response.destroyed) return 'busy';

    const { mode, times } = this.behaviour;
    if (times !== undefined)
      this.behaviour = times > 1 ? { mode, times: times - 1 } : { mode: 'normal' };
    if (mode === 'drop') response.destroy();
    return mode === 'refuse' || mode === 'busy' ? mode : 'take';
  }
}
