import type { Dispatcher } from 'undici';
import { LIMITS } from '../../../domain/limits';
import { ChannelFault } from '../channels/fault';
import { settings } from '../shared/settings';
import { judgeUrl } from './addresses';
import { NoAnswer, type Answer } from './answer';
import { PrivateAddressError } from './publicLookup';

const REQUEST_TIMEOUT_MS = 10_000;

const NEVER_CONNECTED = [
  'ECONNREFUSED',
  'ENOTFOUND',
  'EAI_AGAIN',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'UND_ERR_CONNECT_TIMEOUT',
];

export interface OutboundRequest {
  headers?: Record<string, string>;
  /** With a body the request is a POST, and without one a GET. */
  body?: string | Buffer;
  mostBytes?: number;
  timeoutMs?: number;
}

export function jsonRequest(data: unknown, headers?: Record<string, string>): OutboundRequest {
  return {
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(data),
  };
}

async function readAtMost(body: AsyncIterable<Buffer>, mostBytes: number): Promise<Buffer | null> {
  const chunks: Buffer[] = [];
  let size = 0;
  for await (const chunk of body) {
    size += chunk.length;
    if (size > mostBytes) return null;
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

// Only the error's code is kept: its message may quote the address, which can hold a token.
function toFault(error: unknown): ChannelFault {
  if (error instanceof PrivateAddressError) return new ChannelFault('addressNotAllowed');
  const { name, code } = Object(error) as NodeJS.ErrnoException;
  const detail = name === 'TimeoutError' ? 'timeout' : String(code ?? name);
  return NEVER_CONNECTED.includes(detail)
    ? new ChannelFault('unreachable', detail)
    : new NoAnswer(detail);
}

async function exchange(
  url: string,
  { headers, body, mostBytes, timeoutMs }: OutboundRequest,
  via: 'trusted' | 'public',
): Promise<Answer> {
  const { dispatchers } = await import('./dispatchers');
  const { origin, pathname, search } = new URL(url);
  const options: Dispatcher.RequestOptions = {
    origin,
    path: pathname + search,
    method: body === undefined ? 'GET' : 'POST',
    headers: { 'user-agent': 'Magpie', ...headers },
    body,
    signal: AbortSignal.timeout(timeoutMs ?? REQUEST_TIMEOUT_MS),
  };
  try {
    const response = await dispatchers[via].request(options);
    return {
      status: response.statusCode,
      retryAfterMs: Number(response.headers['retry-after']) * 1000 || 0,
      body: await readAtMost(response.body, mostBytes ?? LIMITS.requestBytes),
    };
  } catch (error) {
    throw toFault(error);
  }
}

/** For an address that the operator set. No redirect is followed. */
export function requestPlatform(url: string, request: OutboundRequest = {}): Promise<Answer> {
  return exchange(url, request, 'trusted');
}

/** For an address that a user or a platform supplied: it must be public and use HTTPS. */
export async function requestGuarded(url: string, request: OutboundRequest = {}): Promise<Answer> {
  const verdict = judgeUrl(url, settings.outboundAllowedOrigins());
  if (verdict === 'refused') throw new ChannelFault('addressNotAllowed');
  return exchange(url, request, verdict);
}
