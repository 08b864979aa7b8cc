import { addressesAt, LOOPBACK } from '../addresses';

export const portOffset = Number(process.env.MAGPIE_PORT_OFFSET ?? 0);

/** Where this process finds its own stack. */
export const local = addressesAt(LOOPBACK, portOffset);

/** The deployed Functions' ordinary settings, pointed at the stand-ins. */
export const functionsSettings = {
  PUSH_RELAY_URL: `${local.playgroundUrl}/push`,
  PUSH_RELAY_SECRET: `whsec_${btoa('magpie-local-push-relay-secret')}`,
  WECHAT_API_URL: `${local.playgroundUrl}/wechat`,
  QQ_API_URL: `${local.playgroundUrl}/qq`,
  OUTBOUND_ALLOWED_ORIGINS: local.playgroundUrl,
  // Each held poll occupies an emulator process, and shutdown waits for it.
  WIDGET_HOLD_SECONDS: '2',
};
