import { useEffect } from 'react';
import { openConversation } from '../navigation';
import { usePush } from './store';

/** A tap that started the app comes before the navigator, so a part inside it opens the thread. */
export function useOpenTappedPush(): void {
  const tappedId = usePush((state) => state.tappedId);

  useEffect(() => {
    if (!tappedId) return;
    usePush.setState({ tappedId: undefined });
    openConversation(tappedId);
  }, [tappedId]);
}
