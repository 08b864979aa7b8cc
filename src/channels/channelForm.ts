import type { UseFormReturn } from 'react-hook-form';
import * as v from 'valibot';
import {
  CHANNEL_SECRETS,
  CHANNEL_SETTINGS,
  DEFAULT_WEB_SETTINGS,
  saveChannel,
  type ChannelRecord,
  type ChannelSecrets,
  type ChannelSettings,
  type ChannelSetup,
} from '../../domain/channels';
import type { Channel } from '../../domain/fields';

export type SettingName = { [C in Channel]: keyof ChannelSettings<C> }[Channel];
export type SecretName = { [C in Channel]: keyof ChannelSecrets<C> }[Channel];

/** Every field as it is typed. A list has one item on each line. */
interface Typed {
  settings: Partial<Record<SettingName, string>>;
  secrets: Partial<Record<SecretName, string>>;
}

export type ChannelForm = UseFormReturn<Typed, unknown, ChannelSetup>;

export function settingNames(channel: Channel): SettingName[] {
  return Object.keys(CHANNEL_SETTINGS[channel].entries) as SettingName[];
}

export function secretNames(channel: Channel): SecretName[] {
  return Object.keys(CHANNEL_SECRETS[channel].entries) as SecretName[];
}

/** Secrets always start empty, since they cannot be read back. */
export function typedValues(channel: Channel, saved?: ChannelSettings<Channel>): Typed {
  const settings: Partial<Record<SettingName, string | string[]>> = saved ?? DEFAULT_WEB_SETTINGS;
  return {
    settings: Object.fromEntries(
      settingNames(channel).map((name) => [name, [settings[name] ?? ''].flat().join('\n')]),
    ),
    secrets: Object.fromEntries(secretNames(channel).map((name) => [name, ''])),
  };
}

function addressesIn(lines = ''): string[] {
  const sites = lines.match(/[^\s,，]+/g) ?? [];
  return [...new Set(sites.map((site) => (site.includes('://') ? site : `https://${site}`)))];
}

/** Turns what was typed into what `saveChannel` takes, and checks it by the server's own rules. */
export function formSchema(
  channel: Channel,
  saved: Pick<ChannelRecord, 'enabled'> | null,
): v.GenericSchema<Typed, ChannelSetup> {
  const toSetup = ({ settings, secrets }: Typed): unknown => ({
    channel,
    enabled: saved?.enabled ?? true,
    settings: { ...settings, allowedOrigins: addressesIn(settings.allowedOrigins) },
    // Once a channel is set up, a secret that is left empty keeps its stored value.
    secrets: Object.fromEntries(
      Object.entries(secrets).filter(([, secret]) => !saved || secret.trim()),
    ),
  });
  const setup: v.GenericSchema<unknown, ChannelSetup> = saveChannel.input;
  return v.pipe(
    v.custom<Typed>(() => true),
    v.transform(toSetup),
    setup,
  );
}
