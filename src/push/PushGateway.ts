/** A push carries ids only, so nothing about a customer reaches a locked screen. */
export interface ReceivedPush {
  conversationId: string;
  /** True when the agent opened the notification, false when it only arrived. */
  tapped: boolean;
}

/** A push vendor's client, as the app needs it. The entry point hands one in. */
export interface PushGateway {
  /** Gives the id by which the relay reaches this device. */
  register(): Promise<string>;
  /** From then on the device shows no push, even if it had no network at the time. */
  unregister(): Promise<void>;
  /** The first handler is also given the tap that started the app. Returns a way to stop. */
  onReceive(handler: (push: ReceivedPush) => void): () => void;
}
