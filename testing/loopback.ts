/** Servers on loopback that stand in for services, and record what they are sent. */
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

/** `respond` gives `{ status?, body }`, or a promise of it. It can be replaced between requests. */
export async function startLoopback(respond = (request) => ({ status: 404, body: request.url })) {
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
    url: `http://127.0.0.1:${server.address().port}`,
    requests: [],
    respond,
    stop: () => server.close().closeAllConnections(),
  };
  return loopback;
}

export const never = () => new Promise(() => undefined);

/** A chat completion, as OpenAI's API reference gives it. */
export function completion(message, finishReason = 'stop') {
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

/** An OpenAI-compatible server. Give its `env` to the backend. */
export async function startModel() {
  const server = await startLoopback();
  return Object.assign(server, {
    env: { MODEL_URL: `${server.url}/v1`, MODEL_NAME: 'tutor' },
    /** Answers each later request with this JSON. */
    answer(output) {
      server.respond = () => completion({ content: JSON.stringify(output) });
    },
    lastQuestion() {
      const [system, user] = server.requests.at(-1).body.messages;
      return { instructions: system.content, data: JSON.parse(user.content) };
    },
  });
}
