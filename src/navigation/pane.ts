import { useLocalSearchParams, useNavigation } from 'expo-router';
import { createContext, use } from 'react';

export const PaneVisibleContext = createContext(true);

/** Whether the screen is on show. A list beside a thread is, though it lacks the focus. */
export function usePaneVisible(): boolean {
  return use(PaneVisibleContext);
}

/** A screen's own search params. `router.setParams` would change the focused pane's instead. */
export function useViewParams<Params extends { [Name in keyof Params]: string | undefined }>(): [
  Partial<Params>,
  (changes: Partial<Params>) => void,
] {
  const params = useLocalSearchParams() as Partial<Params>;
  const { setParams } = useNavigation<{ setParams: (changes: Partial<Params>) => void }>();
  return [params, setParams];
}
