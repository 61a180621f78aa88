const ROWS_PER_STATEMENT = 1000;

/** Splits a list so that no statement passes the databases' limits on parameters. An empty list has no chunks. */
export const chunksOf = <Item>(items: readonly Item[]): Item[][] =>
  Array.from({ length: Math.ceil(items.length / ROWS_PER_STATEMENT) }, (_, at) =>
    items.slice(at * ROWS_PER_STATEMENT, (at + 1) * ROWS_PER_STATEMENT),
  );
