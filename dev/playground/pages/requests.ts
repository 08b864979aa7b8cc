import { useEffect, useState } from 'preact/hooks';

const POLL_MS = 700;

/** Throws what the server said, if it refuses. */
export async function tell(method: string, path: string, body: object = {}): Promise<void> {
  const headers = { 'Content-Type': 'application/json' };
  const response = await fetch(path, { method, headers, body: JSON.stringify(body) });
  if (response.ok) return;
  const { error } = (await response.json()) as { error: { message: string } };
  throw new Error(error.message);
}

/** The latest answer of one of the playground's own routes. */
export function usePolled<Answer>(path: string): { answer?: Answer; failed: boolean } {
  const [answer, setAnswer] = useState<Answer>();
  const [failed, setFailed] = useState(false);

  useEffect(() => {
    async function poll(): Promise<void> {
      const response = await fetch(path).catch(() => null);
      setFailed(!response?.ok);
      if (response?.ok) setAnswer((await response.json()) as Answer);
    }
    void poll();
    const timer = setInterval(poll, POLL_MS);
    return () => clearInterval(timer);
  }, [path]);

  return { answer, failed };
}
