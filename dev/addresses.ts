import { FUNCTIONS_REGION } from '../domain/callables';

export const PROJECT_ID = 'demo-magpie';
export const LOOPBACK = '127.0.0.1';

/** No two end in the same two digits, so stacks whose offsets differ by 100 never collide. */
export const BASE_PORTS = {
  auth: 9099,
  firestore: 8080,
  app: 8081,
  playground: 8090,
  functions: 5001,
  hub: 5002,
  logging: 5003,
  eventarc: 5004,
  tasks: 5005,
  firestoreWebsocket: 5006,
};

export type PortName = keyof typeof BASE_PORTS;

export interface Addresses {
  host: string;
  port: (name: PortName) => number;
  authUrl: string;
  firestoreUrl: string;
  functionsUrl: string;
  appUrl: string;
  playgroundUrl: string;
}

export function addressesAt(host: string, offset: number): Addresses {
  const port = (name: PortName): number => BASE_PORTS[name] + offset;
  const origin = (name: PortName): string => `http://${host}:${port(name)}`;
  return {
    host,
    port,
    authUrl: origin('auth'),
    firestoreUrl: origin('firestore'),
    functionsUrl: `${origin('functions')}/${PROJECT_ID}/${FUNCTIONS_REGION}`,
    appUrl: origin('app'),
    playgroundUrl: origin('playground'),
  };
}
