import { CamelCasePlugin, sql, type Compilable, type CompiledQuery, type RawBuilder } from 'kysely';
import type pg from 'pg';

type GetPlaceholder<Values> = <Name extends keyof Values & string>(
  name: Name,
) => RawBuilder<Values[Name]>;

type PreparedQuery<Values, Row> = {
  /** Identifies the SQL text, so it must include everything that `build` depends on. */
  name: string;
  values: Values;
  /** Runs once per name. Every value in the query must be a placeholder or a literal. */
  build: (getPlaceholder: GetPlaceholder<Values>) => Compilable<Row>;
};

const compiledQueries = new Map<string, CompiledQuery>();
const columnNameMapper = new CamelCasePlugin({ maintainNestedObjectKeys: true });

function getCompiledQuery<Values extends object>({
  name,
  values,
  build,
}: PreparedQuery<Values, unknown>) {
  const cachedQuery = compiledQueries.get(name);
  if (cachedQuery) return cachedQuery;

  const valueNames = Object.keys(values);
  const query = build((valueName) => sql.raw(`$${valueNames.indexOf(valueName) + 1}`)).compile();
  if (query.parameters.length > 0) {
    throw new Error(`Prepared query ${name} binds ${query.parameters.length} values directly`);
  }
  compiledQueries.set(name, query);
  return query;
}

/**
 * For the queries behind every swipe, where building and planning the SQL cost more than running
 * it. Kysely compiles the query once per process, and PostgreSQL plans it once per connection.
 */
export async function executePreparedQuery<Values extends object, Row>(
  pool: pg.Pool,
  query: PreparedQuery<Values, Row>,
) {
  const { sql: text, queryId } = getCompiledQuery(query);
  const { rows } = await pool.query<pg.QueryResultRow>({
    name: query.name,
    text,
    values: Object.values(query.values),
  });
  const result = await columnNameMapper.transformResult({ queryId, result: { rows } });
  return result.rows as Row[];
}
