import { err, ok, type Result } from 'neverthrow';
import * as z from 'zod/mini';

import type { Failure } from '@/core/failure';
import { goodRows } from '@/core/good-rows';

const MOST_ROWS = 200_000;

/** A field that a row is useless without. */
export const needed = z.string().check(z.trim(), z.minLength(1));
/** A field that a row can do without: missing or odd, it reads as "". */
export const spare = z.catch(z.string().check(z.trim()), '');
export const position = {
  Lat: z.number().check(z.gte(-90), z.lte(90)),
  Lon: z.number().check(z.gte(-180), z.lte(180)),
};

export type Reader<Data> = (json: unknown) => Result<Data, Failure>;

/**
 * Reads an envelope row by row. Another shape, or rows that are all
 * unreadable, is a failure and never an empty list.
 */
export function rowsReader<Wire, Row>(
  envelope: string,
  schema: z.ZodMiniType<Wire>,
  toModel: (row: Wire, index: number) => Row
): Reader<readonly Row[]> {
  const outer = z.object({ [envelope]: z.custom<unknown[]>(Array.isArray) });
  return (json) => {
    const sent = outer.safeParse(json).data?.[envelope];
    if (!sent || sent.length > MOST_ROWS) return err({ kind: 'badReply' });
    const rows = goodRows(schema, sent);
    return rows.length === 0 && sent.length > 0
      ? err({ kind: 'badReply' })
      : ok(rows.map(toModel));
  };
}
