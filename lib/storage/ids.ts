import { sha1 } from '@noble/hashes/legacy';
import { hexToBytes } from '@noble/hashes/utils';
import uuid from 'react-native-uuid';

const NAMESPACE = hexToBytes('5c1f0b0e8a3d4c579b6e2f4d7a91c3e8');

/**
 * The version 5 UUID of a name, on which all devices agree. An id is unique within its owner and
 * kind, so a record keeps it when it joins an account.
 *
 * react-native-uuid's own `v5` takes the digest's hex digits for its bytes, which is not the standard.
 */
export function nameId(name: string): string {
  const bytes = sha1.create().update(NAMESPACE).update(name).digest();
  bytes[6] = ((bytes[6] ?? 0) & 0x0f) | 0x50;
  bytes[8] = ((bytes[8] ?? 0) & 0x3f) | 0x80;
  return uuid.unparse([...bytes]);
}
