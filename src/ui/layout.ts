import { createContext, use, useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The narrowest tablet, held upright, still gets two panes. */
const TWO_PANE_WIDTH = 740;

interface Pane {
  /** Set when the screen covers another, so that its header shows Back. */
  onBack?: () => void;
  /** The height of whatever floats over the bottom of the screen. */
  coveredBottom?: number;
}

export const PaneContext = createContext<Pane>({});

function onResize(notify: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', notify);
  return () => subscription.remove();
}

export function isWide(minimumWidth = TWO_PANE_WIDTH): boolean {
  return Dimensions.get('window').width >= minimumWidth;
}

/** Redraws only when the window crosses the width, not at each step of a resize. */
export function useWide(minimumWidth?: number): boolean {
  return useSyncExternalStore(onResize, () => isWide(minimumWidth));
}

/** The padding that keeps the end of a list clear of the tab bar or the home bar. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return use(PaneContext).coveredBottom ?? bottom;
}
