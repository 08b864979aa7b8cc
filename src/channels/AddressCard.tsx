import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import type { Channel } from '../../domain/fields';
import { functionsUrl, useSession } from '../sync';
import { Card, space, Text } from '../ui';
import { CopyButton } from './CopyButton';
import { useText } from './i18n';

/** What the other side needs from Magpie: an address, or for the widget its script tag. */
export function AddressCard({ channel }: { channel: Channel }): ReactElement {
  const t = useText();
  const code = useSession((session) => session.workspace.code);
  const url = `${functionsUrl()}/ingest/${code}/${channel}`;
  const value = channel === 'web' ? `<script async src="${url}/widget.js"></script>` : url;
  const label = t(`address.${channel}`);

  return (
    <Card title={label} footer={t(`addressHint.${channel}`)} padded>
      <View style={styles.row}>
        <Text variant="caption" selectable style={styles.code}>
          {value}
        </Text>
        <CopyButton label={label} value={value} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  code: { flex: 1, fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
});
