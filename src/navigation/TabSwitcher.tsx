import { router } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useEffect, useLayoutEffect, useRef, type ReactElement } from 'react';
import { haptics, useWide } from '../ui';
import { closeDetail, useDetails } from './details';
import { Rail } from './Rail';
import { TabBar } from './TabBar';
import type { Tab } from './tabs';

interface Props extends BottomTabBarProps {
  /** The screen beside the list has changes, and will ask before it closes. */
  guarded: boolean;
}

export function TabSwitcher({ state, navigation, guarded }: Props): ReactElement {
  const Switcher = useWide() ? Rail : TabBar;
  const current = state.routes[state.index]?.name as Tab;
  const detailOpen = useDetails(({ details }) => details.length > 0);
  const afterClosing = useRef<() => void>(undefined);

  useLayoutEffect(() => useDetails.setState({ tab: current }), [current]);

  useEffect(() => {
    if (detailOpen || !afterClosing.current) return;
    // The router merges navigations made in one task into one history entry.
    setTimeout(afterClosing.current, 0);
    afterClosing.current = undefined;
  }, [detailOpen]);

  function select(tab: Tab): void {
    haptics.tap();
    const params = { ...state.routes.find(({ name }) => name === tab)?.params };
    const show = (): void => navigation.navigate(tab, params);

    if (!detailOpen) {
      show();
    } else if (guarded) {
      // One step, which the screen's question lets through or stops as a whole.
      router.dismissTo({ pathname: tab === 'index' ? '/' : `/${tab}`, params });
    } else {
      // Two steps, so that the browser's history keeps the list that is being left.
      afterClosing.current = show;
      closeDetail();
    }
  }

  return <Switcher current={current} onSelect={select} />;
}
