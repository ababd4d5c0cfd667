import fc from 'fast-check';
import { resolveSchema } from './openapi.ts';

const INT32_MAX = 2 ** 31 - 1;

const BOUNDARY_VALUES = [
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    '%',
    '\\',
    "'",
    '"',
    '{',
    '../..',
    '__proto__',
    '苏州',
    '😀',
  ],
  ...['ﷺ'.repeat(64), 'ﷺ'.repeat(200), 'x'.repeat(3000), '9'.repeat(40), '1e999', 'NaN'],
  ...['2027-02-30', '0000-01-01', '9999-12-31', '1970-01-01', '2199-12-31'],
  ...[
    '2027-01-01T24:00:00Z',
    '2027-01-01T00:00:00+23:59',
    '1970-01-01T00:00:00+14:00',
    '2199-12-31T23:59:59Z',
    '0000-01-01T00:00:00Z',
  ],
  ...[
    0,
    -1,
    0.5,
    INT32_MAX,
    INT32_MAX + 1,
    2 ** 53,
    1e39,
    Number.MAX_VALUE,
    1e-50,
    Number.MIN_VALUE,
  ],
  ...[null, true, [], [[]], [null], {}, { length: 1 }],
];

const boundaryValueArbitrary = fc.constantFrom(...BOUNDARY_VALUES);

const cursorArbitrary = fc
  .array(fc.oneof(boundaryValueArbitrary, fc.uuid()), { minLength: 1, maxLength: 3 })
  .map((values) => Buffer.from(JSON.stringify(values)).toString('base64url'));

function buildStringArbitrary({ format, minLength = 0, maxLength = 40 }) {
  const recentTimestamp = fc
    .nat(86_400_000)
    .map((ageMs) => new Date(Date.now() - ageMs).toISOString());
  switch (format) {
    case 'uuid':
      return fc.noBias(fc.uuid({ version: 4 }));
    case 'email':
      return fc.nat().map((number) => `user${number}@example.com`);
    case 'date-time':
      return recentTimestamp;
    case 'date':
      return recentTimestamp.map((timestamp) => timestamp.slice(0, 10));
    default:
      return fc.string({ unit: 'grapheme', minLength, maxLength });
  }
}

function buildTypedArbitrary(schema, type, knownValues) {
  const min = schema.minimum ?? schema.exclusiveMinimum ?? -INT32_MAX;
  const max = schema.maximum ?? INT32_MAX;
  switch (type) {
    case 'object': {
      const entries = Object.entries(schema.properties ?? {}).map(([name, property]) => [
        name,
        buildValidArbitrary(property, knownValues, name),
      ]);
      return fc.record(Object.fromEntries(entries), {
        requiredKeys: schema.required ?? [],
        noNullPrototype: true,
      });
    }
    case 'array':
      return fc.array(buildValidArbitrary(schema.items || {}, knownValues), {
        minLength: schema.minItems ?? 1,
        maxLength: 3,
      });
    case 'integer':
      return fc.integer({ min, max });
    case 'number':
      return fc.double({ min, max, noNaN: true });
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    case 'string':
      return buildStringArbitrary(schema);
    default:
      return boundaryValueArbitrary;
  }
}

/** Generates values that `schema` accepts. A property named in `knownValues` takes that value. */
function buildValidArbitrary(unresolvedSchema, knownValues, propertyName) {
  if (propertyName in knownValues) return fc.constant(knownValues[propertyName]);
  if (propertyName === 'cursor') return cursorArbitrary;

  const schema = resolveSchema(unresolvedSchema);
  const alternatives = schema.anyOf ?? schema.oneOf;
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (alternatives)
    return fc.oneof(
      ...alternatives.map((alternative) => buildValidArbitrary(alternative, knownValues)),
    );
  return fc.oneof(
    ...[schema.type].flat().map((type) => buildTypedArbitrary(schema, type, knownValues)),
  );
}

function listProperties(value) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.keys(value).flatMap((key) => [
    { parent: value, key },
    ...listProperties(value[key]),
  ]);
}

/**
 * Generates valid input in which at most one value is replaced by a boundary value, so that most
 * requests get past the validation of the other values and reach the database.
 */
export function buildInputArbitrary(schema, knownValues) {
  const mutation = fc.option(fc.tuple(fc.noBias(fc.nat()), fc.noBias(boundaryValueArbitrary)));
  return fc
    .tuple(buildValidArbitrary(schema, knownValues), mutation)
    .map(([validInput, selection]) => {
      const input = structuredClone(validInput);
      const properties = Object.values(input).flatMap(listProperties);
      if (selection === null || properties.length === 0) return input;

      const [index, boundaryValue] = selection;
      const { parent, key } = properties[index % properties.length];
      parent[key] = boundaryValue;
      return input;
    });
}
