import { sql, type SelectQueryBuilder, type SqlBool, type StringReference } from 'kysely';
import { z } from 'zod';
import { idSchema } from './schemas.js';

const DEFAULT_PAGE_SIZE = 20;
const MAX_PAGE_SIZE = 50;

/** A cursor is `<milliseconds since the epoch>_<id>` of the previous page's last row. */
const cursorSchema = z
  .string()
  .regex(/^\d{1,14}_[\da-f-]{36}$/)
  .transform((cursor) => cursor.split('_'))
  .pipe(z.tuple([z.string(), idSchema]))
  .transform(([epochMs, id]) => ({ time: new Date(Number(epochMs)), id }));

export const pageSizeSchema = z.coerce.number().int().min(1).max(MAX_PAGE_SIZE);

export const pageQuerySchema = z.object({
  cursor: cursorSchema.optional(),
  limit: pageSizeSchema.default(DEFAULT_PAGE_SIZE),
});

export type PageQuery = z.infer<typeof pageQuerySchema>;

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** Returns one page of `query`, newest first by a timestamp column and then by a UUID column. */
export async function getPage<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  sortColumns: Record<'time' | 'id', StringReference<Schema, Table>>,
  { cursor, limit }: PageQuery,
) {
  const time = sql.ref(sortColumns.time);
  const id = sql.ref(sortColumns.id);
  const remainingRows = cursor
    ? query.where(sql<SqlBool>`(${time}, ${id}) < (${cursor.time}, ${cursor.id})`)
    : query;

  const rows = await remainingRows
    .select(sql`(extract(epoch from ${time}) * 1000)::bigint || '_' || ${id}`.as('cursor'))
    .orderBy(time, 'desc')
    .orderBy(id, 'desc')
    .limit(limit + 1)
    .$castTo<Row & { cursor: string }>()
    .execute();

  const items = rows.slice(0, limit);
  const lastItem = rows.length > limit ? items.at(-1) : undefined;
  return { items, nextCursor: lastItem?.cursor ?? null };
}
