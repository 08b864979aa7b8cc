import { API, load, save } from './storage';

/** The server answered, and not with success. */
class Refused extends Error {
  declare status: number;
}

export function statusOf(error: unknown): number {
  return error instanceof Refused ? error.status : 0;
}

export function hasToken(): boolean {
  return Boolean(load('token'));
}

interface Options {
  /** Makes it a POST. */
  body?: object;
  limitMs?: number;
  controller?: AbortController;
}

export async function request(
  route: string,
  { body, limitMs = 60_000, controller = new AbortController() }: Options = {},
): Promise<Response> {
  const token = load<string>('token');
  const headers: Record<string, string> = {};
  // Without headers the settings need no preflight, which would hide why they were refused.
  if (token && route !== 'settings') headers.Authorization = `Bearer ${token}`;
  if (body) headers['Content-Type'] = 'application/json';
  setTimeout(() => controller.abort(), limitMs);
  const response = await fetch(API + route, {
    method: body && 'POST',
    headers,
    body: JSON.stringify(body),
    signal: controller.signal,
  });
  const { ok, status } = response;
  // The next message starts afresh, as a new visitor.
  if (status === 401) save('token');
  if (!ok) throw Object.assign(new Refused(), { status });
  return response;
}

export async function requestJson<Answer>(route: string, options?: Options): Promise<Answer> {
  return (await request(route, options)).json() as Promise<Answer>;
}
