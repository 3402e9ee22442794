import path from 'node:path';
import { generate, PostgresDialect } from 'kysely-codegen';
import { dropDatabase, generateDatabaseUrl, prepareDatabase } from './databaseAdmin.js';

const databaseUrl = generateDatabaseUrl('codegen');
const dialect = new PostgresDialect();

try {
  await prepareDatabase(databaseUrl);
  const db = await dialect.introspector.connect({ connectionString: databaseUrl, dialect });
  const outFile = path.resolve(import.meta.dirname, '../src/database/types.generated.ts');
  await generate({ db, dialect, outFile, camelCase: true, includePattern: 'public.*' }).finally(
    () => db.destroy(),
  );
} finally {
  await dropDatabase(databaseUrl);
}
