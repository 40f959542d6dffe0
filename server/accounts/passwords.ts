import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import type { ScryptOptions } from 'node:crypto';
import { promisify } from 'node:util';

/** One of OWASP's settings for scrypt. Each hash records its own, so these can be raised. */
const COST = { N: 2 ** 15, r: 8, p: 3 };
const KEY_BYTES = 32;

const deriveKey = promisify<string, string, number, ScryptOptions, Buffer>(scrypt);

function keyOf(password: string, salt: string, cost: ScryptOptions): Promise<Buffer> {
  // Keyboards differ in how they encode ñ and accents.
  return deriveKey(password.normalize('NFKC'), salt, KEY_BYTES, { ...cost, maxmem: 2 ** 28 });
}

export async function hashPassword(password: string): Promise<string> {
  const salt = randomBytes(16).toString('base64url');
  const key = await keyOf(password, salt, COST);
  return ['scrypt', COST.N, COST.r, COST.p, salt, key.toString('base64url')].join('$');
}

/** With no hash it takes as long, so that the time does not tell which accounts exist. */
export async function isPassword(password: string, hash: string | undefined): Promise<boolean> {
  if (hash === undefined) return hashPassword(password).then(() => false);
  const [, N, r, p, salt = '', expected = ''] = hash.split('$');
  const key = await keyOf(password, salt, { N: Number(N), r: Number(r), p: Number(p) });
  return timingSafeEqual(key, Buffer.from(expected, 'base64url'));
}
