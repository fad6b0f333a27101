import { expect, it } from 'vitest';
import * as z from 'zod';
import { replyFormat } from './replyFormat';

it.each([
  [
    'a length that llama.cpp fails on',
    z.string().max(2000),
    { type: 'string' },
  ],
  ['a usable length', z.string().max(80), { type: 'string', maxLength: 80 }],
  ['an unknown format', z.url(), { type: 'string' }],
  ['a date', z.iso.date(), { type: 'string', format: 'date' }],
  [
    'a pattern beside a length',
    z
      .string()
      .max(9)
      .regex(/^s\d+$/),
    { type: 'string', pattern: '^s[0-9]+$' },
  ],
  ['an unanchored pattern', z.string().regex(/s/), { type: 'string' }],
  [
    'a pattern that allows a quote',
    z.string().regex(/^.+$/),
    { type: 'string' },
  ],
  [
    "an integer's implicit bound",
    z.int().min(1),
    { type: 'integer', minimum: 1 },
  ],
  ['rules on a number', z.number().max(5).multipleOf(0.5), { type: 'number' }],
  ['a default', z.boolean().default(true), { type: 'boolean' }],
  [
    'null',
    z.string().nullable(),
    { anyOf: [{ type: 'string' }, { type: 'null' }] },
  ],
])('sends %s in a form that every server takes', (_, schema, sent) => {
  expect(replyFormat(schema).schema).toEqual(sent);
});

it('inlines and closes objects, and offers choices as anyOf', () => {
  const dot = z.object({ kind: z.literal('dot') });
  const closed = {
    type: 'object',
    properties: { kind: { enum: ['dot'] } },
    required: ['kind'],
    additionalProperties: false,
  };
  const schema = z.object({
    one: dot,
    other: z.discriminatedUnion('kind', [dot]),
  });
  expect(replyFormat(schema).schema.properties).toEqual({
    one: closed,
    other: { anyOf: [closed] },
  });
});

it('puts descriptions in the shape, and pays for them only there', () => {
  const { schema, shape } = replyFormat(
    z.object({
      ids: z.array(z.int()).describe('sentences'),
      size: z.enum(['s', 'm']).optional(),
    }),
  );
  expect(shape).toBe('{"ids":[integer] (sentences),"size"?:"s"|"m"}');
  expect(JSON.stringify(schema)).not.toContain('sentences');
});

it.each([z.any(), z.record(z.string(), z.string())])(
  'refuses a schema that servers read differently',
  field => {
    expect(() => replyFormat(z.object({ field }))).toThrow(TypeError);
  },
);
