export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

const KB = 1024;
const MB = 1024 * KB;

/** Text limits are in characters, as `countCharacters` counts them. */
export const LIMITS = {
  replyText: 2000,
  inboundText: 20_000,
  previewText: 120,
  transferNote: 500,
  displayName: 80,
  customerNote: 2000,
  ratingComment: 500,
  phraseShortcut: 20,
  phraseText: 500,
  knowledgeTitle: 100,
  knowledgeBody: 5000,
  imageBytes: 5 * MB,
  imageLongEdge: 1600,
  requestBytes: 256 * KB,
  imageRequestBytes: 8 * MB,
  importBytes: 5 * MB,
  importRows: 5000,
  visitorMessagesPerMinute: 60,
  newVisitorsPerMinute: 60,
  defaultConcurrentPerAgent: 8,
  defaultHandoverMinutes: 10,
  idleCloseMs: 30 * MINUTE_MS,
  reopenMs: 72 * HOUR_MS,
} as const;
