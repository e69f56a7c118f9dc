// Records in Redux. Copying an array to change one row is hundreds of times quicker than copying
// an object with 10,000 keys.

export interface Table<Row> {
  rows: readonly Row[];
  /** Only ever added to, so every version of a table can share it. */
  positions: Map<string, number>;
}

export function tableOf<Row extends { id: string }>(rows: readonly Row[] = []): Table<Row> {
  return withRows({ rows: [], positions: new Map() }, rows);
}

export function rowOf<Row>(table: Table<Row>, id: string): Row | undefined {
  return table.rows[table.positions.get(id) ?? -1];
}

export function withRows<Row extends { id: string }>(
  table: Table<Row>,
  changed: readonly Row[] = [],
): Table<Row> {
  if (changed.every((row) => rowOf(table, row.id) === row)) return table;
  const rows = table.rows.slice();
  const { positions } = table;
  for (const row of changed) {
    if (!positions.has(row.id)) positions.set(row.id, positions.size);
    rows[positions.get(row.id) as number] = row;
  }
  return { rows, positions };
}
