import { randomBytes, randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '../../domain/limits';
import type { Platform, Registration } from './api';
import { Customer } from './customer';

const TOKEN_LIFE_MS = 2 * HOUR_MS;
/** A new token is issued only this near the end of the last, and both work until then. */
const TOKEN_OVERLAP_MS = { wechat: 5 * MINUTE_MS, qq: MINUTE_MS };

type TokenPlatform = keyof typeof TOKEN_OVERLAP_MS;

export class Business {
  ipAllowed = true;
  proactive = false;
  tokens: { platform: TokenPlatform; value: string; endsAt: number }[] = [];
  private readonly customers = new Map<string, Customer>();

  constructor(
    readonly code: string,
    public registration: Registration,
  ) {}

  customer(platform: Platform, userId: string): Customer {
    const key = `${platform} ${userId}`;
    const customer = this.customers.get(key) ?? new Customer();
    this.customers.set(key, customer);
    return customer;
  }

  grant(platform: TokenPlatform): { token: string; seconds: number } {
    const now = Date.now();
    let token = this.tokens.findLast((one) => one.platform === platform);
    if (!token || token.endsAt - now < TOKEN_OVERLAP_MS[platform]) {
      token = {
        platform,
        value: randomBytes(96).toString('base64url'),
        endsAt: now + TOKEN_LIFE_MS,
      };
      this.tokens.push(token);
    }
    return { token: token.value, seconds: Math.floor((token.endsAt - now) / 1000) };
  }
}

/** All that the stand-ins remember. It lasts as long as their server. */
export class World {
  readonly businesses = new Map<string, Business>();
  readonly images = new Map<string, Buffer>();

  withAppId(platform: TokenPlatform, appId: string): Business | undefined {
    return [...this.businesses.values()].find(
      ({ registration }) => registration.credentials[platform].appId === appId,
    );
  }

  withToken(platform: TokenPlatform, value: unknown): Business | 'expired' | undefined {
    for (const business of this.businesses.values()) {
      const token = business.tokens.find((one) => one.platform === platform && one.value === value);
      if (token) return token.endsAt > Date.now() ? business : 'expired';
    }
    return undefined;
  }

  keepImage(bytes: Buffer): string {
    const id = randomUUID();
    this.images.set(id, bytes);
    return id;
  }
}

export function imagePath(id: string): string {
  return `/standins/images/${id}`;
}

const IMAGE_STARTS = { png: '89504e47', jpeg: 'ffd8ff', gif: '47494638' };

export function imageType(bytes: Buffer): string | undefined {
  const start = bytes.toString('hex', 0, 4);
  return Object.entries(IMAGE_STARTS).find(([, magic]) => start.startsWith(magic))?.[0];
}
