import type { Request, Response } from 'express';
import { bearerToken } from '../../shared/bearer';
import { HttpRefusal } from '../../shared/http';
import { customerIdOf } from '../../shared/ids';
import { loadChannelContext, type ChannelContext } from '../context';
import { decodeToken, readToken, type Identity } from './visitorToken';

export interface Visitor extends Identity, ChannelContext<'web'> {
  customerId: string;
}

/** Lets in the pages that the workspace allows, and callers that are not a browser. */
export async function admitOrigin(
  request: Request,
  response: Response,
  unverifiedVisitorId?: string,
): Promise<ChannelContext<'web'>> {
  response.vary('Origin').set('Cache-Control', 'no-store');
  const context = await loadChannelContext(request, 'web', unverifiedVisitorId);
  const origin = request.get('Origin');
  if (origin === undefined) return context;
  if (!context.settings.allowedOrigins.includes(origin)) {
    throw new HttpRefusal(403, 'origin_not_allowed', 'Add this site to the allowed origins');
  }
  response.set('Access-Control-Allow-Origin', origin);
  return context;
}

export async function admitVisitor(request: Request, response: Response): Promise<Visitor> {
  const token = bearerToken(request);
  const isNewMessage = request.method === 'POST' && request.path === '/messages';
  const unverifiedVisitorId = isNewMessage ? decodeToken(token)?.visitorId : undefined;
  const context = await admitOrigin(request, response, unverifiedVisitorId);
  const identity = await readToken(context.workspaceId, token);
  const customerId = customerIdOf(context.workspaceId, 'web', identity.visitorId);
  return { ...context, ...identity, customerId };
}
