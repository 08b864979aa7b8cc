import * as v from 'valibot';
import { Role, type Agent } from './agent';
import { callable } from './callables';
import { Id } from './fields';
import { LIMITS } from './limits';
import { boundedText } from './text';

export const DisplayName = boundedText(LIMITS.displayName);

export const Invitation = v.object({
  email: v.pipe(
    v.string(),
    v.trim(),
    v.toLowerCase(),
    v.minLength(1, 'required'),
    v.maxLength(254, 'tooLong'),
    v.rfcEmail('email'),
    v.regex(/@.+\..+$/, 'email'),
  ),
  displayName: DisplayName,
  role: Role,
});
export type Invitation = v.InferOutput<typeof Invitation>;

export const inviteAgent = callable('inviteAgent', Invitation)<{ agentId: string }>();

/** Changes the fields that are given. Only the agent can go online, so `status` has one value. */
export const updateAgent = callable(
  'updateAgent',
  v.object({
    agentId: Id,
    displayName: v.optional(DisplayName),
    role: v.optional(Role),
    active: v.optional(v.boolean()),
    status: v.optional(v.literal('offline')),
    /** With `status`, also routes the agent's conversations again, as deactivation always does. */
    handOver: v.optional(v.boolean()),
  }),
)<null>();
export type AgentUpdate = v.InferOutput<typeof updateAgent.input>;

export function supervises({ active, role }: Agent): boolean {
  return active && role === 'supervisor';
}
