import { writeFileSync } from 'node:fs';

/** Writes JSON with one row to a line, so that a diff shows whole rows. */
export function writeTable(path: string, rows: readonly unknown[]): void {
  const lines = rows.map((row) => JSON.stringify(row)).join(',\n');
  writeFileSync(path, `[\n${lines}\n]\n`);
  console.log(`${path}: ${rows.length} rows`);
}
