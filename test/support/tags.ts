import { randomUUID } from 'node:crypto';
import type { Agent } from '../../domain/agent';
import { saveTag } from '../../functions/src/tags';
import { callAs } from './functions';

export async function newTag(supervisor: Agent, name: string): Promise<string> {
  const id = randomUUID();
  await callAs(supervisor, saveTag, { id, name });
  return id;
}
