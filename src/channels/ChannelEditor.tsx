import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { saveChannel, type ChannelRecord } from '../../domain/channels';
import type { Channel } from '../../domain/fields';
import { errorText, useCommonText } from '../i18n';
import { useLeaveGuard } from '../navigation/useLeaveGuard';
import { call, useConnection } from '../sync';
import { CardsScreen } from '../team/CardsScreen';
import { Button, Card, confirm, toast } from '../ui';
import { createFormResolver } from '../ui/formResolver';
import { AddressCard } from './AddressCard';
import { SecretField, SettingField } from './ChannelFields';
import { formSchema, secretNames, settingNames, typedValues } from './channelForm';
import { useText } from './i18n';
import { StatusCard } from './StatusCard';
import { WidgetCards } from './WidgetCards';

interface Props {
  channel: Channel;
  /** Null until the channel is set up. */
  record: ChannelRecord | null;
}

/** An id and its secrets only work together, so they are saved with one button. */
export function ChannelEditor({ channel, record }: Props): ReactElement {
  const t = useText();
  const common = useCommonText();
  const online = useConnection((connection) => connection.online);
  const form = useForm({
    resolver: createFormResolver(formSchema(channel, record)),
    values: typedValues(channel, record?.settings),
    resetOptions: { keepDirtyValues: true },
  });
  const { isDirty, isSubmitting } = form.formState;

  useLeaveGuard(isDirty, () =>
    confirm({ title: t('discardTitle'), confirmLabel: common('discard'), destructive: true }),
  );

  const save = form.handleSubmit(async (setup) => {
    try {
      await call(saveChannel, setup);
      form.reset(typedValues(channel, setup.settings), { keepDirtyValues: false });
      toast(t('saved'), { tone: 'good' });
    } catch (error) {
      toast(errorText(error), { tone: 'bad' });
    }
  });

  const footer = (isDirty || !record) && (
    <Button
      label={record ? common('save') : t('connect')}
      pending={isSubmitting}
      disabled={!online}
      onPress={save}
    />
  );

  return (
    <CardsScreen title={t(`name.${channel}`)} footer={footer}>
      {record && <StatusCard record={record} unsaved={isDirty} />}
      <AddressCard channel={channel} />
      {channel === 'web' ? (
        <WidgetCards form={form} />
      ) : (
        <Card title={t('details')} footer={t('secretsHint')} padded>
          {settingNames(channel).map((name) => (
            <SettingField key={name} form={form} name={name} />
          ))}
          {secretNames(channel).map((name) => (
            <SecretField key={name} form={form} name={name} saved={record !== null} />
          ))}
        </Card>
      )}
    </CardsScreen>
  );
}
