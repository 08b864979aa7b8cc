import type { ImageSize } from '../domain/message';
import type { ChatMessage, ChatSettings, ChatStatus } from '../domain/webChat';

export interface Photo {
  imageBase64: string;
  imageSize: ImageSize;
}

/** A message in the thread. One that has `sendState` has not come back from the server yet. */
export interface Entry
  extends
    Pick<ChatMessage, 'id' | 'sender' | 'sentAt' | 'imageUrl' | 'imageSize'>,
    Partial<Pick<ChatMessage, 'text'> & Pick<Photo, 'imageBase64'>> {
  sendState?: 'sending' | 'sent' | 'failed' | 'tooFast';
}

interface State extends Partial<ChatSettings & ChatStatus> {
  open?: boolean;
  displayName?: string;
  messages: Entry[];
  outbox: Entry[];
  trouble?: 'offline' | 'unavailable';
}

export const state: State = { messages: [], outbox: [] };

let redraw: (() => void) | undefined;

export function onUpdate(listener: () => void): void {
  redraw = listener;
}

export function update(change?: Partial<State>): void {
  Object.assign(state, change);
  redraw?.();
}
