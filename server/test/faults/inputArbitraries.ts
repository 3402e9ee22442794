import fc from 'fast-check';

const NESTING_DEPTH = 1000;

/** By property name. */
const VALID_STRINGS = {
  email: 'mia@example.com',
  url: 'https://shop.example',
  code: '123456',
  fileName: 'clip.m4a',
  cursor: undefined,
  excludedLookIds: undefined,
  'x-sequence-number': '1',
};

const invalidValueArbitrary = fc.constantFrom<unknown>(
  ...[undefined, null, true, [], {}, [null], { toString: null }],
  ...['', ' ', '\0', 'a\0b', '\ud83d', 'a\udc00', 'a'.repeat(5000), '👗'.repeat(400)],
  ...['%', '_', '\\', "'", "' or 1=1 --", ':* & !(', '{}', '../..', '__proto__', '\r\nBcc: a'],
  ...[-1, 0, 0.5, 5e-324, 2 ** 31, 2 ** 53, 1e308, 'NaN', 'Infinity', '9'.repeat(40)],
  ...['00000000-0000-0000-0000-000000000000', 'FFFFFFFF-FFFF-4FFF-BFFF-FFFFFFFFFFFF'],
  ...['99999999999999_00000000-0000-0000-0000-000000000000', `1_${'-'.repeat(36)}`],
  JSON.parse('['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH)),
);

/**
 * Returns a function that builds an arbitrary from a JSON Schema. Most generated values follow the
 * schema and use `knownIds`, so that an invalid one gets past its siblings' checks.
 */
export function createArbitraryBuilder(components, knownIds: string[]) {
  function buildValidArbitrary(schema, name: string) {
    if (schema.$ref) return buildValidArbitrary(components[schema.$ref.split('/').at(-1)], name);
    if (schema.enum || 'const' in schema)
      return fc.constantFrom(...(schema.enum ?? [schema.const]));
    if (schema.format === 'uuid')
      return fc.oneof(fc.constantFrom(...knownIds), fc.uuid({ version: 4 }));

    const alternatives = schema.anyOf ?? schema.oneOf;
    if (alternatives)
      return fc.oneof(...alternatives.map((option) => buildValidArbitrary(option, name)));

    switch (schema.type) {
      case 'object': {
        const properties = Object.entries(schema.properties ?? {});
        return fc.record(
          Object.fromEntries(properties.map(([key, value]) => [key, buildArbitrary(value, key)])),
        );
      }
      case 'array':
        return buildArbitrary(schema.items, name).map((item) =>
          Array(schema.minItems ?? 1).fill(item),
        );
      case 'integer':
      case 'number':
        return fc.constantFrom(schema.minimum ?? 0, schema.maximum ?? 1);
      case 'boolean':
        return fc.boolean();
      case 'null':
        return fc.constant(null);
      default:
        return fc.constant(name in VALID_STRINGS ? VALID_STRINGS[name] : 'validtext');
    }
  }

  function buildArbitrary(schema, name = '') {
    return fc.oneof(
      { arbitrary: buildValidArbitrary(schema, name), weight: 4 },
      invalidValueArbitrary,
    );
  }

  return buildArbitrary;
}
