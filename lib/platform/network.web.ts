export function watchNetwork(onChange: (isConnected: boolean) => void): void {
  addEventListener('online', () => onChange(true));
  addEventListener('offline', () => onChange(false));
}
