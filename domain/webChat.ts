import type { ImageSize } from './message';

/** What the loader needs to draw the launcher with no request of its own. */
export interface WidgetLook {
  color: string;
  onColor: string;
}

export interface ChatSettings {
  title: string;
  greeting: string;
  away: boolean;
}

/** All that a visitor learns of a message. */
export interface ChatMessage {
  id: string;
  sender: 'customer' | 'agent' | 'system';
  kind: 'text' | 'image';
  text: string | null;
  sentAt: string;
  /** Relative to the web channel's address, and fetched with the visitor's token. */
  imageUrl?: string | null;
  imageSize?: ImageSize | null;
}

/** How the visitor's latest conversation stands. */
export interface ChatStatus {
  /** Differs whenever there is something new to show besides messages. */
  tag: string;
  conversationId: string | null;
  state: 'none' | 'waiting' | 'active' | 'closed';
  /** While waiting: 1 for the next to be served. */
  queuePlace: number | null;
  away: boolean;
  /** How much longer to show that the agent is typing. */
  typingMs: number;
  canRate: boolean;
}

export const FEED_PAGE_SIZE = 100;

export interface ChatFeed {
  messages: ChatMessage[];
  cursor: number;
  status: ChatStatus;
}
