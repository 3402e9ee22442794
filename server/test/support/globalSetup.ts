import type { TestProject } from 'vitest/node';
import { dropDatabase, generateDatabaseUrl, prepareDatabase } from '../../dev/databaseAdmin.js';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseUrl: string;
  }
}

/** Migrates one database, which each test file then copies. */
export default async function createTemplateDatabase(project: TestProject) {
  const templateDatabaseUrl = generateDatabaseUrl('template');
  await prepareDatabase(templateDatabaseUrl);
  project.provide('templateDatabaseUrl', templateDatabaseUrl);
  return () => dropDatabase(templateDatabaseUrl);
}
