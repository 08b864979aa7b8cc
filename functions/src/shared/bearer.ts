import type { Request } from 'express';

/** Empty where the request carries none. */
export function bearerToken(request: Request): string {
  return /^Bearer (\S+)$/i.exec(request.get('Authorization') ?? '')?.[1] ?? '';
}
