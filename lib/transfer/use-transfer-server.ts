import { getRandomValues } from 'expo-crypto';
import { useEffect, useState } from 'react';

import { startHttpServer } from './http-server';
import type { CreateServer } from './http-server';
import { handleUploads } from './uploads';
import type { UploadOptions } from './uploads';

export interface LocalServer extends Pick<UploadOptions, 'createSpool'> {
  /** The device's address on Wi-Fi or a cable, if it has one. */
  useHost: () => string | null;
  createServer: CreateServer;
}

export type ServerState =
  { name: 'starting' | 'failed' | 'locked' } | { name: 'listening'; address: string; code: string };

function newCode(): string {
  return Array.from(getRandomValues(new Uint32Array(6)), (number) => number % 10).join('');
}

/** Listens, with a new code, for as long as the component is mounted. */
export function useTransferServer(
  { createServer, createSpool }: LocalServer,
  host: string,
  receive: UploadOptions['receive'],
): ServerState {
  const [state, setState] = useState<ServerState>({ name: 'starting' });
  useEffect(() => {
    const code = newCode();
    const onLocked = (): void => setState({ name: 'locked' });
    const handle = handleUploads({ code, createSpool, receive, onLocked });
    const starting = startHttpServer(createServer, host, handle).catch(() => null);
    void starting.then((server) =>
      setState(
        server === null ? { name: 'failed' } : { name: 'listening', address: server.address, code },
      ),
    );
    // A phone's socket ignores a close that comes before it listens.
    return () => void starting.then((server) => server?.stop());
  }, [createServer, createSpool, host, receive]);
  return state;
}
