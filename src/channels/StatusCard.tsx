import type { ReactElement } from 'react';
import { saveChannel, testChannel, type ChannelRecord } from '../../domain/channels';
import { failureText } from '../delivery/i18n';
import { timeAgo } from '../i18n';
import { call, useConnection, useServerNow } from '../sync';
import { Card, confirm, Row, SwitchRow, Text, toast } from '../ui';
import { useTask } from '../ui/useTask';
import { useText } from './i18n';

interface Props {
  record: ChannelRecord;
  /** The form holds changes, which a test would not try. */
  unsaved: boolean;
}

export function StatusCard({ record, unsaved }: Props): ReactElement {
  const t = useText();
  const now = useServerNow();
  const online = useConnection((connection) => connection.online);
  const { lastMessageAt, lastError, updatedAt, ...setup } = record;
  const { channel, enabled } = setup;

  const switching = useTask((on: boolean) => call(saveChannel, { ...setup, enabled: on }));
  const testing = useTask(async () => {
    const { failure } = await call(testChannel, { channel });
    if (failure) toast(t('testFailed'), { tone: 'bad' });
    else toast(t('testPassed'), { tone: 'good' });
  });

  async function switchTo(on: boolean): Promise<void> {
    const agreed =
      on ||
      (await confirm({
        title: t('switchOffTitle', { name: t(`name.${channel}`) }),
        message: t('switchOffMessage'),
        confirmLabel: t('switchOff'),
        destructive: true,
      }));
    if (agreed) switching.run(on);
  }

  return (
    <Card title={t('status')}>
      <SwitchRow
        title={t('enabled')}
        value={enabled}
        disabled={!online || switching.pending}
        onChange={switchTo}
      />
      <Row
        title={t('lastMessage')}
        value={lastMessageAt ? timeAgo(lastMessageAt, now) : t('none')}
      />
      <Row
        title={t('lastError')}
        value={lastError ? undefined : t('none')}
        subtitle={
          lastError && (
            <>
              <Text variant="caption" color="bad" selectable>
                {failureText(lastError, channel)}
              </Text>
              <Text variant="caption" color="quiet">
                {timeAgo(lastError.at, now)}
              </Text>
            </>
          )
        }
      />
      <Row
        title={t('test')}
        subtitle={unsaved ? t('saveFirst') : undefined}
        tone="accent"
        pending={testing.pending}
        disabled={!online || unsaved}
        onPress={testing.run}
      />
    </Card>
  );
}
