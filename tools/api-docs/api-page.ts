import path from 'node:path';

import { ERROR_STATUS } from '@/core/protocol/errors';

import { ROOT } from '../paths';
import { startScratchBackend } from '../trial/scratch-backend';
import { notationOf } from './notation';
import type { JsonSchema } from './notation';

export const API_PAGE = path.join(ROOT, 'docs/api.md');

interface Payload {
  content?: { 'application/json'?: { schema: JsonSchema } };
}

interface Operation {
  summary: string;
  security?: unknown;
  parameters?: { name: string; required: boolean; schema: JsonSchema }[];
  requestBody?: Payload;
  responses: { 200?: Payload };
}

const INTRODUCTION = `# API

\`npm run api-docs\` writes this page from the routes' schemas, and \`GET /openapi.json\` gives them in full. Bodies are JSON of at most 1 MB unless a field's limit is larger. Endpoints marked 🔑 need the header \`Authorization: Bearer ACCESS_TOKEN\`.

A refusal is \`{ error, message, retryAt? }\`, where \`error\` is one of ${Object.entries(
  ERROR_STATUS,
)
  .map(([code, status]) => `\`${code}\` (${status})`)
  .join(', ')}.`;

function sectionOf(
  route: string,
  { summary, security, parameters = [], requestBody, responses }: Operation,
): string {
  const named: JsonSchema = {
    properties: Object.fromEntries(parameters.map(({ name, schema }) => [name, schema])),
    required: parameters.filter(({ required }) => required).map(({ name }) => name),
  };
  const types = Object.entries({
    Parameters: parameters.length > 0 ? named : undefined,
    Body: requestBody?.content?.['application/json']?.schema,
    Reply: responses[200]?.content?.['application/json']?.schema,
  }).flatMap(([name, schema]) =>
    schema === undefined ? [] : `type ${name} = ${notationOf(schema)};`,
  );
  return `## ${route}${security === undefined ? '' : ' 🔑'}\n\n${summary}.\n\n\`\`\`ts\n${types.join('\n')}\n\`\`\``;
}

/** The page as the server's routes now stand, before Prettier lays it out. */
export async function describeApi(): Promise<string> {
  const backend = await startScratchBackend();
  const paths = backend.api.swagger().paths as Record<string, Record<string, Operation>>;
  await backend.stop();
  const sections = Object.entries(paths).flatMap(([url, methods]) =>
    Object.entries(methods).map(([method, operation]) =>
      sectionOf(`${method.toUpperCase()} ${url}`, operation),
    ),
  );
  return [INTRODUCTION, ...sections].join('\n\n');
}
