import { lookup } from 'node:dns/promises';
import { Agent } from 'undici';
import { publicLookup } from './publicLookup';

export const dispatchers = {
  trusted: new Agent(),
  public: new Agent({
    // Makes the socket ask its look-up for a list of addresses.
    autoSelectFamily: true,
    connect: { lookup: publicLookup((hostname) => lookup(hostname, { all: true })) },
  }),
};
