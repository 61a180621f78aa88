import fc from 'fast-check';

/** Stand for a field that is left out, and for each edge that a number, a text or a list has. */
const EDGES = [
  ...[undefined, null, true, [], {}, [[]], Array(3000).fill([0, 0])],
  ...[0, -1, 1e-9, 0.5, 99_999, -99_999, 2 ** 53, 1e308],
  ...['', '\0', '\ud800', '__proto__', 'constructor', 'x'.repeat(5000)],
  ...['0000-01-01', '9999-12-31', '0000-01-01T00:00:00+23:59', '9999-12-31T23:59:59-23:59'],
];

const pathsIn = (value) =>
  value && typeof value === 'object'
    ? Object.entries(value).flatMap(([key, child]) => [
        [key],
        ...pathsIn(child).map((path) => [key, ...path]),
      ])
    : [];

function withValueAt(original, path, value) {
  const json = JSON.parse(JSON.stringify(original));
  path.slice(0, -1).reduce((parent, key) => parent[key], json)[path.at(-1)] = value;
  return { json, change: `${path.join('.')} = ${JSON.stringify(value)?.slice(0, 60)}` };
}

/** Seeded copies of a JSON value, each with one field at any depth replaced by an edge or by any JSON. */
export const someMutations = (original, numRuns) =>
  fc
    .sample(
      fc.tuple(
        fc.constantFrom(...pathsIn(original)),
        fc.oneof(fc.constantFrom(...EDGES), fc.jsonValue({ maxDepth: 2 })),
      ),
      { seed: 9, numRuns, unbiased: true },
    )
    .map(([path, value]) => withValueAt(original, path, value));

/** Every field with every edge. */
export const edgeMutations = (original) =>
  pathsIn(original).flatMap((path) => EDGES.map((value) => withValueAt(original, path, value)));
