import NetInfo from '@react-native-community/netinfo';

// Left alone, it probes a Google address to see whether the internet is there.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Tells when the device joins or leaves a network. */
export function watchNetwork(onChange: (isConnected: boolean) => void): void {
  NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}
