import { useEffect, useId } from 'react';
import { create } from 'zustand';

const useOverlays = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Counts the caller among the open overlays, and tells whether it is the top one. */
export function useTopOverlay(): boolean {
  const id = useId();

  useEffect(() => {
    useOverlays.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useOverlays.setState(({ ids }) => ({ ids: ids.filter((open) => open !== id) }));
  }, [id]);

  return useOverlays(({ ids }) => ids.at(-1) === id);
}

export function useOverlayOpen(): boolean {
  return useOverlays(({ ids }) => ids.length > 0);
}
