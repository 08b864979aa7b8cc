import { Stack, useIsFocused } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';
import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useTheme, useWide } from '../ui';
import { PaneContext } from '../ui/layout';
import { detailOf, goBack, useDetails } from './details';
import { PaneVisibleContext, usePaneVisible } from './pane';
import { Panes, type StackLayoutProps } from './Panes';

const COVERING = { onBack: goBack };
const ALONGSIDE = {};

/** A browser keeps the panes at every width, so that resizing it remounts no screen. */
function useNativeStack(): boolean {
  return !useWide() && Platform.OS !== 'web';
}

function StackLayout({ state, descriptors, children }: StackLayoutProps): ReactElement {
  useLayoutEffect(() => {
    useDetails.setState({ details: state.routes.slice(1).map(detailOf) });
  }, [state.routes]);

  return useNativeStack() ? <>{children}</> : <Panes state={state} descriptors={descriptors} />;
}

function StackScreen({
  routeKey,
  children,
}: {
  routeKey: string;
  children: ReactNode;
}): ReactElement {
  const depth = useNavigationState(({ routes }) => routes.findIndex(({ key }) => key === routeKey));
  const panes = useWide() ? 2 : 1;
  const focused = useIsFocused();
  const paneVisible = usePaneVisible();

  return (
    <PaneContext value={depth >= panes ? COVERING : ALONGSIDE}>
      <PaneVisibleContext value={useNativeStack() ? focused : paneVisible}>
        {children}
      </PaneVisibleContext>
    </PaneContext>
  );
}

/** One stack with the tabs at its foot. A phone shows its top, a wide window its foot and top. */
export function RootStack(): ReactElement {
  const { colors } = useTheme();

  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.page } }}
      layout={(props) => <StackLayout {...props} />}
      screenLayout={({ route, children }) => (
        <StackScreen routeKey={route.key}>{children}</StackScreen>
      )}
    />
  );
}
