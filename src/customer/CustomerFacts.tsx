import { CopyIcon } from 'phosphor-react-native/src/icons/Copy';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Customer } from '../../domain/customer';
import { fullDate, useCommonText } from '../i18n';
import { Avatar, Card, IconButton, Row, space, Text } from '../ui';
import { copyText } from '../ui/copyText';
import { useText } from './i18n';

export function CustomerFacts({ customer }: { customer: Customer }): ReactElement {
  const t = useText();
  const common = useCommonText();
  const { id, avatarUrl, channel, channelUserId, displayName, firstSeenAt } = customer;

  return (
    <>
      <View style={styles.portrait}>
        <Avatar seed={id} uri={avatarUrl} size={72} channel={channel} />
        <Text variant="title" center selectable style={styles.name}>
          {displayName}
        </Text>
      </View>
      <Card title={t('customer')}>
        <Row title={t('channel')} value={common(`channel.${channel}`)} />
        <Row
          title={t('userId')}
          subtitle={channelUserId}
          trailing={
            <IconButton
              kind="plain"
              icon={CopyIcon}
              label={t('copyUserId')}
              onPress={() => copyText(channelUserId)}
            />
          }
        />
        <Row title={t('firstSeen')} value={fullDate(firstSeenAt)} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  portrait: { alignItems: 'center', gap: space.sm },
  name: { maxWidth: '100%' },
});
