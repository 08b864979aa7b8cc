import fc from 'fast-check';

const AWKWARD = ['', ' ', '__proto__', 'constructor', 'a/b', '..', '__x__', '\0', '\ud83d', '=1+1'];

export const awkwardText = fc.oneof(
  fc.string({ minLength: 1 }),
  fc.string({ unit: 'grapheme', minLength: 1 }),
  fc.constantFrom(...AWKWARD, '退款'.repeat(1500), 'x'.repeat(30_000)),
);

export const anything = fc.oneof(
  awkwardText,
  fc.jsonValue({ maxDepth: 2 }),
  fc.constant(undefined),
);

/** Mostly the given kind of value, and now and then anything at all. */
export function mostly<Value>(arbitrary: fc.Arbitrary<Value>) {
  return fc.oneof({ arbitrary, weight: 9 }, anything);
}

/** Values shaped after a valibot schema, with `known` supplying real ones by field name. */
export function nearMisses(schema, known: Record<string, unknown[]>): fc.Arbitrary<unknown> {
  const within = (inner) => nearMisses(inner, known);
  const field = ([name, inner]) => [
    name,
    known[name] ? mostly(fc.constantFrom(...known[name])) : within(inner),
  ];

  function shaped() {
    if (schema.entries)
      return fc.record(Object.fromEntries(Object.entries(schema.entries).map(field)));
    if (schema.wrapped) return fc.oneof(within(schema.wrapped), fc.constant(undefined));
    if (schema.item) return fc.array(within(schema.item), { maxLength: 7 });
    if (schema.type === 'picklist') return fc.constantFrom(...schema.options);
    if (schema.options) return fc.oneof(...schema.options.map(within));
    if (schema.type === 'literal') return fc.constant(schema.literal);
    if (schema.type === 'number') return fc.oneof(fc.nat(4), fc.nat(4), fc.double());
    return schema.type === 'boolean' ? fc.boolean() : awkwardText;
  }
  return mostly(shaped());
}
