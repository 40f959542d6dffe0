/** A browser has no keychain. Its local storage is private to the app's origin. */
import AsyncStorage from '@react-native-async-storage/async-storage';

export const { removeItem: deleteSecret, getItem: readSecret, setItem: writeSecret } = AsyncStorage;
