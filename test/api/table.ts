import { HttpError } from './errors';

const DEFAULT_PAGE_SIZE = 20;

class Table<Row> extends Map<string, Row> {
  /** Responds with 404 when no row has this key. */
  getOrThrow(key: string): Row {
    const row = this.get(key);
    if (row === undefined) throw new HttpError(404, 'not_found');
    return row;
  }

  /** Returns the rows in insertion order. */
  getAll(): Row[] {
    return [...this.values()];
  }
}

/** Creates a map of records that is emptied before each test. Call it at module level. */
export function createTable<Row>() {
  const table = new Table<Row>();
  beforeEach(() => table.clear());
  return table;
}

/** Returns one page of a list. The cursor is the index of the page's first item. */
export function getPage<Item>(items: Item[], query: { cursor?: string; limit?: string }) {
  const startIndex = Number(query.cursor ?? 0);
  const endIndex = startIndex + Number(query.limit ?? DEFAULT_PAGE_SIZE);
  return {
    items: items.slice(startIndex, endIndex),
    nextCursor: endIndex < items.length ? String(endIndex) : null,
  };
}
