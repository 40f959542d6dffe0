import { Linking } from 'react-native';

export function openPermissionSettings(): void {
  void Linking.openSettings();
}
