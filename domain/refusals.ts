/** Each reason's English text. The app translates by reason. */
export const REFUSALS = {
  notActive: 'Account not active in this workspace',
  supervisorsOnly: 'Only a supervisor can do this',
  notYours: 'This belongs to another agent',
  notFound: 'This no longer exists',
  invalidInput: 'Some of the details are not valid',
  busy: 'The service is busy. Try again',

  atCapacity: 'At capacity',
  alreadyTaken: 'Already taken by another agent',
  // Callables use one message for every stale `version`. The app has its own text for this reason.
  conversationChanged: 'Already taken by another agent',
  customerWroteAgain: 'The customer has written again',
  targetUnavailable: 'That agent is not online',
  sameAgent: 'That agent already has this conversation',
  reopenExpired: 'Closed more than 72 hours ago',
  newerConversation: 'This customer has a newer conversation',
  customerBlocked: 'This customer is blocked',

  shortcutTaken: 'This shortcut is already in use',
  fileTooLarge: 'The file is over 5 MB',
  tooManyRows: 'The file has more than 5,000 rows',
  unreadableFile: 'This file could not be read. Save it as CSV or .xlsx',
  noHeader:
    'No header row found. Name the columns “shortcut” and “text” for phrases, or “title”, “body” and “category” for knowledge',
  tagTaken: 'A tag with this name already exists',
  tooManyTags: 'The list of tags is full',
  channelNotSetUp: 'Fill in this channel’s details first',
  addressNotAllowed: 'The address must be public and use HTTPS',
  emailTaken: 'This email address already belongs to an agent',
  lastSupervisor: 'A workspace needs at least one supervisor',
} as const;

export type RefusalReason = keyof typeof REFUSALS;

/** A request that was understood and turned down, as against one that failed. */
export class Refusal extends Error {
  readonly reason: RefusalReason;

  constructor(reason: RefusalReason) {
    super(REFUSALS[reason]);
    this.reason = reason;
  }
}
