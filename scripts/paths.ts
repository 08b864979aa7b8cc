import path from 'node:path';

export function fromRoot(...segments: string[]): string {
  return path.resolve(__dirname, '..', ...segments);
}

/** A path in the git-ignored folder that holds caches, logs and test builds. */
export function fromWork(...segments: string[]): string {
  return fromRoot('.work', ...segments);
}
