import type { Request, Response } from 'express';
import { bearerToken } from '../../shared/bearer';
import { HttpRefusal } from '../../shared/http';
import { customerIdOf } from '../../shared/ids';
import { channelContext, type ChannelContext } from '../context';
import { readToken, type Identity } from './visitorToken';

export interface Visitor extends Identity, ChannelContext<'web'> {
  customerId: string;
}

/** Lets in the pages that the workspace allows, and callers that are not a browser. */
export async function admitOrigin(
  request: Request,
  response: Response,
): Promise<ChannelContext<'web'>> {
  response.vary('Origin').set('Cache-Control', 'no-store');
  const context = await channelContext(request, 'web');
  const origin = request.get('Origin');
  if (origin === undefined) return context;
  if (!context.settings.allowedOrigins.includes(origin)) {
    throw new HttpRefusal(403, 'origin_not_allowed', 'Add this site to the allowed origins');
  }
  response.set('Access-Control-Allow-Origin', origin);
  return context;
}

export async function admitVisitor(request: Request, response: Response): Promise<Visitor> {
  const context = await admitOrigin(request, response);
  const identity = await readToken(context.workspaceId, bearerToken(request));
  const customerId = customerIdOf(context.workspaceId, 'web', identity.visitorId);
  return { ...context, ...identity, customerId };
}
