import { v4 } from 'uuid';

export const servedFrom = window.location.host;

// A browser withholds this from a page that another computer serves over plain HTTP.
crypto.randomUUID ??= v4 as Crypto['randomUUID'];
