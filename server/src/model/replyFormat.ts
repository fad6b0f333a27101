import * as z from 'zod';

/** The part of JSON Schema that Ollama, llama.cpp and vLLM all enforce alike. */
export interface WireSchema {
  type?: string;
  enum?: unknown[];
  anyOf?: WireSchema[];
  properties?: Record<string, WireSchema>;
  required?: string[];
  additionalProperties?: false;
  items?: WireSchema;
  minItems?: number;
  maxItems?: number;
  minLength?: number;
  maxLength?: number;
  minimum?: number;
  maximum?: number;
  format?: 'date';
  pattern?: string;
}

export interface ReplyFormat {
  schema: WireSchema;
  /** The same in few words, for the prompt: servers never show the model its schema. */
  shape: string;
}

type Node = z.core.JSONSchema.JSONSchema;

/** llama.cpp can't build a grammar that repeats anything this often. */
const REPEAT_LIMIT = 2000;

/** Anchored, and unable to match a quote, which would break out of the JSON string. */
const PLAIN_PATTERN = /^\^(?!.*\(\?)[\w[\]{}()|?*+,: -]+\$$/;

function repeats(bound?: number): number | undefined {
  return bound !== undefined && bound < REPEAT_LIMIT ? bound : undefined;
}

/** Zod bounds every integer by the safe range, which says nothing. */
function stated(bound?: number): number | undefined {
  return Math.abs(bound ?? 0) < Number.MAX_SAFE_INTEGER ? bound : undefined;
}

function stringFormat(node: Node): ReplyFormat {
  if (node.format === 'date') {
    return {
      schema: { type: 'string', format: 'date' },
      shape: '"YYYY-MM-DD"',
    };
  }
  const pattern = node.pattern?.replace(/\\d(?![^[]*\])/g, '[0-9]');
  const limits =
    pattern && PLAIN_PATTERN.test(pattern)
      ? { pattern }
      : {
          minLength: repeats(node.minLength),
          maxLength: repeats(node.maxLength),
        };
  return { schema: { type: 'string', ...limits }, shape: 'string' };
}

function arrayFormat(node: Node): ReplyFormat {
  const item = formatOf(node.items);
  return {
    schema: {
      type: 'array',
      items: item.schema,
      minItems: repeats(node.minItems),
      maxItems: repeats(node.maxItems),
    },
    shape: `[${item.shape}]`,
  };
}

function objectFormat({ properties, required }: Node): ReplyFormat {
  if (!properties) {
    throw new TypeError('A reply schema must name its fields.');
  }
  const fields = Object.entries(properties).map(([name, field]) => ({
    name,
    mark: required?.includes(name) ? '' : '?',
    ...formatOf(field),
  }));
  const shapes = fields.map(
    ({ name, mark, shape }) => `"${name}"${mark}:${shape}`,
  );
  return {
    schema: {
      type: 'object',
      properties: Object.fromEntries(
        fields.map(({ name, schema }) => [name, schema]),
      ),
      required,
      additionalProperties: false,
    },
    shape: `{${shapes.join(',')}}`,
  };
}

function unionFormat(nodes: Node[]): ReplyFormat {
  const options = nodes.map(formatOf);
  return {
    schema: { anyOf: options.map(option => option.schema) },
    shape: options.map(option => option.shape).join('|'),
  };
}

function bareFormat(node: Node): ReplyFormat {
  const values = node.const === undefined ? node.enum : [node.const];
  if (values) {
    const shape = values.map(value => JSON.stringify(value)).join('|');
    return { schema: { enum: values }, shape };
  }
  const options = node.anyOf ?? node.oneOf;
  if (options) {
    return unionFormat(options);
  }
  const { type } = node;
  if (Array.isArray(type)) {
    return unionFormat(
      type.map(each => ({ ...node, type: each, description: undefined })),
    );
  }
  switch (type) {
    case undefined:
      throw new TypeError('A reply schema must give every value a type.');
    case 'object':
      return objectFormat(node);
    case 'array':
      return arrayFormat(node);
    case 'string':
      return stringFormat(node);
    case 'integer':
      return {
        schema: {
          type,
          minimum: stated(node.minimum),
          maximum: stated(node.maximum),
        },
        shape: type,
      };
    default:
      return { schema: { type }, shape: type };
  }
}

function formatOf(child: Node['items']): ReplyFormat {
  const node = typeof child === 'object' && !Array.isArray(child) ? child : {};
  const { schema, shape } = bareFormat(node);
  return {
    schema,
    shape: node.description ? `${shape} (${node.description})` : shape,
  };
}

const formats = new WeakMap<z.ZodType, ReplyFormat>();

/** Rules that are left out here still hold: zod checks every reply. */
export function replyFormat(schema: z.ZodType): ReplyFormat {
  const format =
    formats.get(schema) ??
    formatOf(z.toJSONSchema(schema, { io: 'input', cycles: 'throw' }));
  formats.set(schema, format);
  return format;
}
