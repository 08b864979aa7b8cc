import * as v from 'valibot';
import { callable } from './callables';
import { ChannelFailure } from './channelFailures';
import { Channel, Id, Instant, orNull } from './fields';
import { boundedText } from './text';

export const CHANNEL_LIMITS = { origins: 50, title: 40, greeting: 300, address: 2000 } as const;

/** The issue messages are codes that a form translates: `required`, `tooLong` and `invalid`. */
function shaped(pattern: RegExp): v.GenericSchema<string, string> {
  return v.pipe(v.string(), v.trim(), v.nonEmpty('required'), v.regex(pattern, 'invalid'));
}

const WebAddress = v.pipe(
  shaped(/^https?:\/\/[^\s/?#@*]+([/?]\S*)?$/i),
  v.maxLength(CHANNEL_LIMITS.address, 'tooLong'),
  v.url('invalid'),
);

/** Any address on a site stands for its origin. */
export const Origin = v.pipe(
  WebAddress,
  v.transform((address) => new URL(address).origin),
);

const AppId = shaped(/^[\w-]{1,64}$/);
const AppSecret = shaped(/^[!-~]{8,128}$/);

export const CHANNEL_SETTINGS = {
  wechat: v.object({ appId: AppId }),
  qq: v.object({ appId: AppId }),
  app: v.object({ callbackUrl: WebAddress }),
  web: v.object({
    allowedOrigins: v.pipe(v.array(Origin), v.maxLength(CHANNEL_LIMITS.origins, 'tooLong')),
    /** Left empty, the title and the greeting are the widget's own, in the visitor's language. */
    title: boundedText(CHANNEL_LIMITS.title, 0),
    greeting: boundedText(CHANNEL_LIMITS.greeting, 0),
    color: shaped(/^#[0-9a-f]{6}$/i),
  }),
};
export type ChannelSettings<C extends Channel> = v.InferOutput<(typeof CHANNEL_SETTINGS)[C]>;

export const CHANNEL_SECRETS = {
  wechat: v.object({
    appSecret: AppSecret,
    token: shaped(/^[A-Za-z0-9]{3,32}$/),
    encodingAesKey: shaped(/^[A-Za-z0-9]{43}$/),
  }),
  qq: v.object({ appSecret: AppSecret }),
  app: v.object({
    secret: shaped(/^whsec_([A-Za-z0-9+/]{4}){8,21}([A-Za-z0-9+/]{2}[A-Za-z0-9+/=]=)?$/),
  }),
  web: v.object({}),
};
export type ChannelSecrets<C extends Channel> = v.InferOutput<(typeof CHANNEL_SECRETS)[C]>;

export const DEFAULT_WEB_SETTINGS: ChannelSettings<'web'> = {
  allowedOrigins: [],
  title: '',
  greeting: '',
  color: '#2f6fed',
};

export const ChannelHealth = v.object({
  /** A customer's last message, to the minute. */
  lastMessageAt: orNull(Instant),
  /** Cleared by a connection test that passes. */
  lastError: orNull(v.object({ ...ChannelFailure.entries, at: Instant })),
});
export type ChannelHealth = v.InferOutput<typeof ChannelHealth>;

const state = { enabled: v.boolean(), updatedAt: Instant, ...ChannelHealth.entries };

/** A channel's settings and health. It exists once the channel is set up, secrets included. */
export const ChannelRecord = v.variant('channel', [
  v.object({ channel: v.literal('wechat'), settings: CHANNEL_SETTINGS.wechat, ...state }),
  v.object({ channel: v.literal('qq'), settings: CHANNEL_SETTINGS.qq, ...state }),
  v.object({ channel: v.literal('app'), settings: CHANNEL_SETTINGS.app, ...state }),
  v.object({ channel: v.literal('web'), settings: CHANNEL_SETTINGS.web, ...state }),
]);
export type ChannelRecord = v.InferOutput<typeof ChannelRecord>;

/** A secret that is left out keeps its stored value. */
const ChannelSetup = v.variant('channel', [
  v.object({
    channel: v.literal('wechat'),
    enabled: v.boolean(),
    settings: CHANNEL_SETTINGS.wechat,
    secrets: v.optional(v.partial(CHANNEL_SECRETS.wechat)),
  }),
  v.object({
    channel: v.literal('qq'),
    enabled: v.boolean(),
    settings: CHANNEL_SETTINGS.qq,
    secrets: v.optional(v.partial(CHANNEL_SECRETS.qq)),
  }),
  v.object({
    channel: v.literal('app'),
    enabled: v.boolean(),
    settings: CHANNEL_SETTINGS.app,
    secrets: v.optional(v.partial(CHANNEL_SECRETS.app)),
  }),
  v.object({
    channel: v.literal('web'),
    enabled: v.boolean(),
    settings: CHANNEL_SETTINGS.web,
    secrets: v.optional(CHANNEL_SECRETS.web),
  }),
]);
export type ChannelSetup = v.InferOutput<typeof ChannelSetup>;

export const saveChannel = callable('saveChannel', ChannelSetup)<null>();

/** Tries the saved settings, whether or not the channel is on. */
export const testChannel = callable('testChannel', v.object({ channel: Channel }))<{
  failure: ChannelFailure | null;
}>();

/** Queues again a reply that its channel did not take. */
export const retryReply = callable(
  'retryReply',
  v.object({ conversationId: Id, messageId: Id }),
)<null>();
