import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useUnloadWarning } from './useUnloadWarning';

/** While `guarded`, the screen goes only once `mayLeave` says so. */
export function useLeaveGuard(guarded: boolean, mayLeave: () => Promise<boolean>): void {
  const navigation = useNavigation();
  useUnloadWarning(guarded);
  usePreventRemove(guarded, async ({ data }) => {
    if (await mayLeave()) navigation.dispatch(data.action);
  });
}
