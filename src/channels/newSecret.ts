import type { SecretName } from './channelForm';

export const RANDOM_BYTES = 64;

function base64(bytes: Uint8Array): string {
  return btoa(String.fromCharCode(...bytes));
}

function lettersAndDigits(bytes: Uint8Array, length: number): string {
  return base64(bytes).replace(/[+/=]/g, '').slice(0, length);
}

/** The secrets that a business chooses itself, each made from `RANDOM_BYTES` random bytes. */
export const NEW_SECRET: Partial<Record<SecretName, (random: Uint8Array) => string>> = {
  token: (random) => lettersAndDigits(random, 32),
  encodingAesKey: (random) => lettersAndDigits(random, 43),
  secret: (random) => `whsec_${base64(random.subarray(0, 32))}`,
};
