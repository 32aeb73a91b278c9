import * as z from 'zod/mini';

/** The rows that fit the schema. An odd row costs only itself. */
export function goodRows<Row>(
  schema: z.ZodMiniType<Row>,
  rows: readonly unknown[]
): Row[] {
  const kept: Row[] = [];
  for (const row of rows) {
    const checked = schema.safeParse(row);
    if (checked.success) kept.push(checked.data);
  }
  return kept;
}

/** A list schema that keeps its {@link goodRows}. */
export function listOf<Row>(
  schema: z.ZodMiniType<Row>
): z.ZodMiniType<readonly Row[]> {
  return z.pipe(
    z.custom<readonly unknown[]>(Array.isArray),
    z.transform((rows) => goodRows(schema, rows))
  );
}
