import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { DesktopExtras } from '../desktop/DesktopExtras';
import { SignInScreen } from '../auth/SignInScreen';
import { RootStack } from '../navigation/RootStack';
import { useSessionPhase } from '../sync';
import { Loading } from '../ui';
import { Notices } from '../ui/Notices';
import { Themed } from './Themed';
import { useSplashHidden } from './useSplashHidden';

/** Sign-in is no route of its own, so the URL that the agent came for is still there afterwards. */
function SessionGate(): ReactElement {
  const phase = useSessionPhase();
  useSplashHidden(phase !== 'starting');

  if (phase === 'starting') return <Loading />;
  if (phase === 'signedOut') return <SignInScreen />;

  return (
    <>
      <RootStack />
      <DesktopExtras />
    </>
  );
}

export function RootLayout(): ReactElement {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <Themed>
          <SessionGate />
          <Notices />
        </Themed>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
