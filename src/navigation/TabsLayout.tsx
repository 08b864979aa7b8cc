import { useNavigation } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useNavigationState, usePreventRemoveContext } from 'expo-router/react-navigation';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useOpenTappedPush } from '../push/useOpenTappedPush';
import { useTheme, useWide } from '../ui';
import { PaneContext } from '../ui/layout';
import { Layer } from './Layer';
import { useTabBarCover } from './TabBar';
import { homeTabOf, TABS } from './tabs';
import { TabSwitcher } from './TabSwitcher';

function TabScreen({
  routeKey,
  children,
}: {
  routeKey: string;
  children: ReactNode;
}): ReactElement {
  const current = useNavigationState(({ routes, index }) => routes[index]?.key === routeKey);
  const wide = useWide();
  const cover = useTabBarCover();
  const pane = useMemo(() => (wide ? {} : { coveredBottom: cover }), [wide, cover]);

  return (
    <Layer visible={current}>
      <PaneContext value={pane}>{children}</PaneContext>
    </Layer>
  );
}

export function TabsLayout(): ReactElement {
  const { colors } = useTheme();
  const tabBarPosition = useWide() ? 'left' : 'bottom';
  const stack = useNavigation();
  const [firstTab] = useState(() => homeTabOf(stack.getState()?.routes[1]?.name));
  const guarded = Object.keys(usePreventRemoveContext().preventedRoutes).length > 0;
  useOpenTappedPush();

  return (
    <Tabs
      initialRouteName={firstTab}
      backBehavior="fullHistory"
      screenOptions={{
        headerShown: false,
        tabBarPosition,
        sceneStyle: { backgroundColor: colors.page },
      }}
      tabBar={(props) => <TabSwitcher {...props} guarded={guarded} />}
      screenLayout={({ route, children }) => <TabScreen routeKey={route.key}>{children}</TabScreen>}
    >
      {TABS.map((tab) => (
        <Tabs.Screen key={tab} name={tab} />
      ))}
    </Tabs>
  );
}
