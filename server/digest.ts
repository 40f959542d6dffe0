import { createHash } from 'node:crypto';

/** What the database keeps in place of a token or an address. */
export function digestOf(secret: string): string {
  return createHash('sha256').update(secret).digest('base64url');
}
