import { ChartBarIcon } from 'phosphor-react-native/src/icons/ChartBar';
import { KeyIcon } from 'phosphor-react-native/src/icons/Key';
import { PlugIcon } from 'phosphor-react-native/src/icons/Plug';
import { PulseIcon } from 'phosphor-react-native/src/icons/Pulse';
import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut';
import { SlidersHorizontalIcon } from 'phosphor-react-native/src/icons/SlidersHorizontal';
import { TagIcon } from 'phosphor-react-native/src/icons/Tag';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { confirmSignOut } from '../auth/confirmSignOut';
import { openDetail, useOpenSection } from '../navigation';
import { OfflineStrip } from '../sync/OfflineStrip';
import { useSession } from '../sync';
import { Card, Row, Screen, space } from '../ui';
import { DeviceCard } from './DeviceCard';
import { useText } from './i18n';
import { Profile } from './Profile';
import { SafeAreaView } from 'react-native-safe-area-context';

const PAGE_ICONS = {
  live: PulseIcon,
  reports: ChartBarIcon,
  team: UsersIcon,
  channels: PlugIcon,
  tags: TagIcon,
  settings: SlidersHorizontalIcon,
  password: KeyIcon,
};

const SUPERVISOR_PAGES = ['live', 'reports', 'team', 'channels', 'tags', 'settings'] as const;

function PageRow({ page }: { page: keyof typeof PAGE_ICONS }): ReactElement {
  const t = useText();

  return (
    <Row
      icon={PAGE_ICONS[page]}
      title={t(`page.${page}`)}
      current={useOpenSection() === page}
      onPress={() => openDetail(`/${page}`)}
    />
  );
}

export function MeScreen(): ReactElement {
  const t = useText();
  const isSupervisor = useSession((session) => session.isSupervisor);
  const email = useSession((session) => session.agent.email);

  return (
    <Screen
      scroll
      header={
        <SafeAreaView edges={['top']}>
          <OfflineStrip />
        </SafeAreaView>
      }
    >
      <Profile />
      <View style={styles.columns}>
        {isSupervisor && (
          <View style={styles.column}>
            <Card title={t('workspace')}>
              {SUPERVISOR_PAGES.map((page) => (
                <PageRow key={page} page={page} />
              ))}
            </Card>
          </View>
        )}
        <View style={[styles.column, styles.columns]}>
          <View style={styles.column}>
            <DeviceCard />
          </View>
          <View style={styles.column}>
            <Card title={t('account')} footer={email}>
              <PageRow page="password" />
              <Row icon={SignOutIcon} tone="bad" title={t('signOut')} onPress={confirmSignOut} />
            </Card>
          </View>
        </View>
      </View>
    </Screen>
  );
}

// Two columns where the pane has room for them.
const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'flex-start', gap: space.xl },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 300 },
});
