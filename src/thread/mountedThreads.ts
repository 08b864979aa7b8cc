const MAX_MOUNTED_THREADS = 8;

/** Returns the threads to keep mounted: the open one, and the most recently opened ones in Mine. */
export function selectMountedIds(
  previousIds: string[],
  openId: string,
  mineIds: string[],
): string[] {
  const hiddenIds = previousIds.filter((id) => id !== openId && mineIds.includes(id));
  return [...hiddenIds, openId].slice(-MAX_MOUNTED_THREADS);
}
