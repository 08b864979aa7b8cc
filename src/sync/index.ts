export { signIn, signOut } from './account';
export { call, functionsUrl, idToken } from './call';
export { serverNow, useServerNow } from './clock';
export { reconnect, useConnection } from './connection';
export { AuthFailure, changePassword, sendPasswordEmail } from './credentials';
export { onCustomerErased } from './erasures';
export { onSignOut, whileSignedIn } from './jobs';
export { listenToQuery, listenToRecord, reviveListeners } from './listen';
export type { Filter, QuerySpec } from './query';
export { readPage, readRecord, type Page } from './read';
export { refresh } from './refresh';
export { defineCopy, forgetConversation, savedAmong } from './savedCopy';
export type { Services } from './services';
export {
  currentSession,
  onSessionChange,
  useAgentName,
  useAgents,
  useSession,
  useSessionPhase,
  type Session,
} from './session';
export { createSignal, stopAll, type Stop } from './signal';
export { Unreachable } from './unreachable';
export { defineUnsent } from './unsentWork';
export { useLive, useLiveQuery, useLiveRecord, type Live } from './useLive';
export { useSaved } from './useSaved';
export { bindPush, markRead, markTyping, setStatus, unbindPush } from './writes';
