/** Writes a JSON schema as a short TypeScript type, with its limits in comments. */
export interface JsonSchema {
  type?: string;
  enum?: unknown[];
  anyOf?: JsonSchema[];
  oneOf?: JsonSchema[];
  allOf?: JsonSchema[];
  nullable?: boolean;
  items?: JsonSchema;
  properties?: Record<string, JsonSchema>;
  required?: string[];
  format?: string;
  description?: string;
  maxLength?: number;
  maxItems?: number;
}

function shapeOf(schema: JsonSchema): string {
  const {
    type = 'unknown',
    properties,
    items,
    anyOf = schema.oneOf,
    allOf,
    required = [],
  } = schema;
  if (schema.enum !== undefined) return schema.enum.map((value) => JSON.stringify(value)).join('|');
  if (anyOf !== undefined) return anyOf.map(notationOf).join('|');
  if (allOf !== undefined) return allOf.map((part) => `(${notationOf(part)})`).join('&');
  if (items !== undefined) return `(${notationOf(items)})[]`;
  if (properties === undefined) return type;
  const fields = Object.entries(properties).map(
    ([name, field]) => `${name}${required.includes(name) ? '' : '?'}: ${notationOf(field)}`,
  );
  return `{ ${fields.join('; ')} }`;
}

export function notationOf(schema: JsonSchema): string {
  const longest = schema.maxLength ?? schema.maxItems;
  const note =
    schema.description ?? schema.format ?? (longest === undefined ? null : `≤ ${longest}`);
  return `${shapeOf(schema)}${schema.nullable ? '|null' : ''}${note === null ? '' : ` /* ${note} */`}`;
}
