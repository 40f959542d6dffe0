/** What a phone needs to take uploads from the local network. */
import { useNetInfo } from '@react-native-community/netinfo';
import TcpSocket from 'react-native-tcp-socket';

import type { LocalServer } from '../transfer/use-transfer-server';
import { contentOf, temporaryFile } from './phone-file';

export const localServer: LocalServer | null = {
  // Never the mobile network, on which strangers could reach the port.
  useHost() {
    const { details } = useNetInfo();
    const address = details !== null && 'ipAddress' in details ? details.ipAddress : null;
    return typeof address === 'string' && address !== '0.0.0.0' ? address : null;
  },

  createServer: (onConnection) => TcpSocket.createServer(onConnection),

  createSpool() {
    const file = temporaryFile();
    file.create();
    const handle = file.open();
    return {
      write: (bytes) => handle.writeBytes(bytes),
      finish: () => contentOf(file),
      remove() {
        handle.close();
        file.delete();
      },
    };
  },
};
