import { router, useNavigation } from 'expo-router';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { useNavigationState } from 'expo-router/react-navigation';
import { useLayoutEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useOpenTappedPush } from '../push/useOpenTappedPush';
import { haptics, useTheme, useWide } from '../ui';
import { PaneContext } from '../ui/layout';
import { useDetails } from './details';
import { Layer } from './Layer';
import { Rail } from './Rail';
import { TabBar, useTabBarCover } from './TabBar';
import { homeTabOf, TABS, type Tab } from './tabs';

function TabSwitcher({ state, navigation }: BottomTabBarProps): ReactElement {
  const Switcher = useWide() ? Rail : TabBar;
  const current = state.routes[state.index]?.name as Tab;

  useLayoutEffect(() => useDetails.setState({ tab: current }), [current]);

  function select(tab: Tab): void {
    haptics.tap();
    const params = { ...state.routes.find(({ name }) => name === tab)?.params };
    // Dismissing lets an editor that is open beside the list ask about its changes first.
    if (router.canDismiss())
      router.dismissTo({ pathname: tab === 'index' ? '/' : `/${tab}`, params });
    else navigation.navigate(tab, params);
  }

  return <Switcher current={current} onSelect={select} />;
}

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
      tabBar={(props) => <TabSwitcher {...props} />}
      screenLayout={({ route, children }) => <TabScreen routeKey={route.key}>{children}</TabScreen>}
    >
      {TABS.map((tab) => (
        <Tabs.Screen key={tab} name={tab} />
      ))}
    </Tabs>
  );
}
