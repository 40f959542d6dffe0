/** HTTP over what Node's sockets and react-native-tcp-socket's share. One request a connection. */
import { HTTPParser, methods } from 'http-parser-js';

type Chunk = Parameters<InstanceType<typeof HTTPParser>['execute']>[0];

interface Socket {
  on(event: 'data', listener: (chunk: Chunk) => void): unknown;
  on(event: 'close' | 'error', listener: () => void): unknown;
  setTimeout(ms: number, onTimeout?: () => void): unknown;
  end(text: string): unknown;
  destroy(): unknown;
}

export type CreateServer = (onConnection: (socket: Socket) => void) => {
  on(event: 'error', listener: (error: Error) => void): unknown;
  listen(options: { host: string; port: number }, onListening: () => void): unknown;
  address(): unknown;
  close(): unknown;
};

export interface Request {
  method: string;
  url: string;
  /** By lower-case name. */
  headers: Map<string, string>;
}

export interface Reply {
  status: number;
  body: string;
  type?: 'text/html';
}

/** Takes a request's body. Either `finish` or `abandon` is called, once. */
export interface BodyReader {
  /** A reply ends the request early. */
  write(bytes: Uint8Array): Reply | undefined;
  finish(): Promise<Reply>;
  abandon(): void;
}

export type Handler = (request: Request) => Reply | BodyReader;

const MOST_CONNECTIONS = 16;
const IDLE_MS = 30_000;

function formatReply({ status, body, type }: Reply): string {
  return [
    `HTTP/1.1 ${status} `,
    `Content-Type: ${type ?? 'text/plain'}; charset=utf-8`,
    `Content-Length: ${new TextEncoder().encode(body).length}`,
    'Cache-Control: no-store',
    'X-Content-Type-Options: nosniff',
    'Connection: close',
    '',
    body,
  ].join('\r\n');
}

function headersOf(flat: string[]): Request['headers'] {
  return new Map(
    flat.flatMap((name, i) => (i % 2 === 0 ? [[name.toLowerCase(), flat[i + 1] ?? '']] : [])),
  );
}

/** Returns a function that drops the connection. */
function serve(socket: Socket, handle: Handler, onClosed: () => void): () => void {
  const parser = new HTTPParser(HTTPParser.REQUEST);
  let stage: 'reading' | 'answering' | 'closed' = 'reading';
  let reader: BodyReader | undefined;

  const stopReading = (next: typeof stage): void => {
    stage = next;
    reader?.abandon();
    reader = undefined;
  };
  const drop = (): void => {
    if (stage === 'closed') return;
    stopReading('closed');
    socket.destroy();
    onClosed();
  };
  const answer = (reply: Reply | undefined): void => {
    if (reply === undefined || stage === 'closed') return;
    stopReading('answering');
    socket.setTimeout(IDLE_MS);
    socket.end(formatReply(reply));
  };

  parser[HTTPParser.kOnHeadersComplete] = ({ method, url, headers }) => {
    if (stage !== 'reading') return;
    const outcome = handle({ method: methods[method] ?? '', url, headers: headersOf(headers) });
    if ('status' in outcome) answer(outcome);
    else reader = outcome;
  };
  parser[HTTPParser.kOnBody] = (chunk, start, length) => {
    // A copy, since the chunk is a view of a larger buffer and of a class that native code lacks.
    answer(reader?.write(new Uint8Array(chunk.subarray(start, start + length))));
  };
  parser[HTTPParser.kOnMessageComplete] = () => {
    if (reader === undefined) return;
    // Installing a large pack takes minutes, in which nothing is sent.
    socket.setTimeout(0);
    reader.finish().then(answer, drop);
    [stage, reader] = ['answering', undefined];
  };

  socket.setTimeout(IDLE_MS, drop);
  socket.on('data', (chunk) => {
    if (stage === 'reading' && parser.execute(chunk) instanceof Error)
      answer({ status: 400, body: 'Bad request' });
  });
  socket.on('error', drop);
  socket.on('close', drop);
  return drop;
}

export interface HttpServer {
  address: string;
  /** Also cuts off the requests that are under way. */
  stop(): void;
}

/** Listens on a free port of that one address. */
export function startHttpServer(
  createServer: CreateServer,
  host: string,
  handle: Handler,
): Promise<HttpServer> {
  const connections = new Map<Socket, () => void>();
  const server = createServer((socket) => {
    const drop = serve(socket, handle, () => connections.delete(socket));
    connections.set(socket, drop);
    if (connections.size > MOST_CONNECTIONS) drop();
  });
  const stop = (): void => {
    server.close();
    connections.forEach((drop) => drop());
  };
  return new Promise((resolve, reject) => {
    server.on('error', reject);
    server.listen({ host, port: 0 }, () => {
      const { port } = server.address() as { port: number };
      resolve({ address: `http://${host}:${port}`, stop });
    });
  });
}
