/** The keychain or keystore. */
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, setItemAsync } from 'expo-secure-store';

export { deleteItemAsync as deleteSecret, getItemAsync as readSecret } from 'expo-secure-store';

/**
 * Readable by the sync that runs as an iPhone locks. It stays out of backups, since a session that
 * two devices hold is ended.
 */
export function writeSecret(key: string, value: string): Promise<void> {
  return setItemAsync(key, value, { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY });
}
