import type { Request } from 'express';
import { workspaceIdOf } from '../../functions/src/shared/ids';
import { addressesAt } from '../addresses';
import demo from '../demo.json';
import { portOffset } from '../stack/local';

export interface PlaygroundFacts {
  appUrl: string;
  functionsUrl: string;
  workspaceCode: string;
  workspaceId: string;
  logins: typeof demo.logins;
}

/**
 * The demo workspace, or the one that `?workspace=` names. Addresses are on the host that was
 * asked, so that they also work from a phone on the same network.
 */
export function factsFor({ hostname, query }: Request): PlaygroundFacts {
  const { appUrl, functionsUrl } = addressesAt(hostname, portOffset);
  const workspaceCode = typeof query.workspace === 'string' ? query.workspace : demo.workspaceCode;
  const logins = workspaceCode === demo.workspaceCode ? demo.logins : [];
  return { appUrl, functionsUrl, workspaceCode, workspaceId: workspaceIdOf(workspaceCode), logins };
}
