import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

const AT_END = 12;
const FAR_FROM_END = 160;

interface Following {
  /** The agent has scrolled far enough back to want a way down. */
  away: boolean;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  /** To be called whenever the content or its window changes size. */
  keepUp: () => void;
  toEnd: () => void;
}

/**
 * Holds a list at its end until the agent scrolls away. The list's own option lets go when a
 * row grows soon after it is drawn, as a bubble does when its failure arrives.
 */
export function useFollowing<Row>(
  list: RefObject<FlashListRef<Row> | null>,
  { fromStart, endIsLoaded }: { fromStart: boolean; endIsLoaded: boolean },
): Following {
  const following = useRef(fromStart);
  const lastOffset = useRef(0);
  const [away, setAway] = useState(false);

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const fromEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
    if (fromEnd <= AT_END) following.current = endIsLoaded;
    else if (contentOffset.y < lastOffset.current) following.current = false;
    lastOffset.current = contentOffset.y;
    setAway(!following.current && fromEnd > FAR_FROM_END);
  }

  function keepUp(): void {
    if (following.current) list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  function toEnd(): void {
    following.current = true;
    lastOffset.current = 0;
    setAway(false);
    keepUp();
  }

  return { away, onScroll, keepUp, toEnd };
}
