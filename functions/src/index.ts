export { enterWorkspace } from './auth/enterWorkspace';
export * from './conversations/callables';
export { images } from './images';
export { ingest } from './ingest';
export { handOverConversations } from './routing/handOverConversations';
export { onAgentUpdated } from './triggers/onAgentUpdated';
export { onMessageCreated } from './triggers/onMessageCreated';
export { sweep } from './triggers/sweep';
