/** Servers on loopback that stand in for services, and record what they are sent. */
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

export type Request = Pick<IncomingMessage, 'method' | 'url' | 'headers'> & { body: unknown };
export type Reply = { status?: number; body: unknown };
type Respond = (request: Request) => Reply | Promise<Reply>;

/** `respond` can be replaced between requests. */
export async function startLoopback(respond: Respond = ({ url }) => ({ status: 404, body: url })) {
  const server = createServer(async (incoming, response) => {
    const { method, url, headers } = incoming;
    const sent = await text(incoming);
    const isJson = sent !== '' && headers['content-type']?.includes('json');
    const request = { method, url, headers, body: isJson ? JSON.parse(sent) : sent };
    loopback.requests.push(request);
    const { status = 200, body } = await loopback.respond(request);
    response.writeHead(status, { 'content-type': 'application/json' });
    response.end(typeof body === 'string' ? body : JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const loopback = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests: [] as Request[],
    respond,
    stop: () => server.close().closeAllConnections(),
  };
  return loopback;
}

export const never = () => new Promise(() => undefined);

/** A chat completion, as OpenAI's API reference gives it. */
export function completion(message: object, finishReason = 'stop') {
  const choice = {
    index: 0,
    message: { role: 'assistant', content: null, refusal: null, ...message },
    logprobs: null,
    finish_reason: finishReason,
  };
  return {
    body: {
      id: 'chatcmpl-1',
      object: 'chat.completion',
      created: 1,
      model: 'tutor',
      choices: [choice],
    },
  };
}

export function questionIn({ body }: Request) {
  const [system, user] = (body as { messages: { content: string }[] }).messages;
  return { instructions: system?.content, data: JSON.parse(user?.content ?? '') as unknown };
}

/** An OpenAI-compatible server. Give its `env` to the backend. */
export async function startModel(respond?: Respond) {
  const server = await startLoopback(respond);
  return Object.assign(server, {
    env: { MODEL_URL: `${server.url}/v1`, MODEL_NAME: 'tutor' },
    /** Answers each later request with this JSON. */
    answer(output: unknown) {
      server.respond = () => completion({ content: JSON.stringify(output) });
    },
    lastQuestion: () => questionIn(server.requests.at(-1) as Request),
  });
}
