import fc, { type Arbitrary } from 'fast-check';

import type { JsonSchema } from './operations';

const AWKWARD = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  '=1+1',
  "'; drop table users; --",
  '<b>',
  '__proto__',
  '\r\n',
];

const ABSENT = fc.constant(undefined);

const junk = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom(...AWKWARD, 'x'.repeat(2500), -1, 0.5, 2 ** 31, 2 ** 53, 1e308),
);

function text({ format, maxLength = 40 }: JsonSchema, ids: string[]): Arbitrary<string> {
  if (format === 'uuid')
    return fc.oneof({ arbitrary: fc.constantFrom(...ids), weight: 9 }, { arbitrary: fc.uuid(), weight: 1 });
  if (format === 'date') return fc.constantFrom('2027-03-20', '0000-01-01', '9999-12-31', '2027-02-30');
  return fc.oneof(
    fc.string({ minLength: 1, maxLength: Math.min(maxLength, 20), unit: 'grapheme' }),
    fc.constantFrom('Ada', '1234', 'ada@example.org', ...AWKWARD),
  );
}

function integer({ minimum: min = -5, maximum: max = 1000 }: JsonSchema): Arbitrary<number> {
  const small = Math.max(min, -1);
  return fc.oneof(fc.integer({ min: small, max: Math.min(max, small + 4) }), fc.integer({ min, max }));
}

/** Values that follow the schema, with ids that exist. `junkShare` of ten values at each level are anything at all. */
export function valuesFor(schema: JsonSchema, ids: string[], junkShare: number): Arbitrary<unknown> {
  const inner = (part: JsonSchema = {}) => valuesFor(part, ids, junkShare);

  function following(): Arbitrary<unknown> {
    const choices = schema.anyOf ?? schema.oneOf;
    if (choices) return fc.oneof(...choices.map(inner));
    if (schema.enum || 'const' in schema) return fc.constantFrom(...(schema.enum ?? [schema.const]));
    switch (schema.type) {
      case 'string':
        return text(schema, ids);
      case 'integer':
      case 'number':
        return integer(schema);
      case 'boolean':
        return fc.boolean();
      case 'array':
        return fc.array(inner(schema.items), { maxLength: 5 });
      case 'object': {
        // Mostly absent, since an input with many optional fields is nearly always refused for one of them.
        const fields = Object.entries(schema.properties ?? {}).map(([name, field]) => [
          name,
          schema.required?.includes(name) ? inner(field) : fc.oneof(ABSENT, ABSENT, inner(field)),
        ]);
        return fc.record(Object.fromEntries(fields));
      }
      default:
        return fc.constant(null);
    }
  }

  return fc.oneof({ arbitrary: following(), weight: 10 - junkShare }, { arbitrary: junk, weight: junkShare });
}
